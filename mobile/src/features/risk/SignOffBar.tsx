import {
  creating,
  nextSigner,
  RISK_SIGNERS,
  signingObstacle,
  signsAs,
  submissionProblems,
  submittingRisk,
  type RiskAssessment,
  type RiskSigner,
} from '@sternlight/domain';
import { ask, Button, notify, Row, type Action } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { newId } from '../../utils/ids';

/** Gives what the signed-in member can do to move an assessment on, the main action last. */
export function useSignOffActions(onSign: (seen: RiskAssessment) => void) {
  const { t } = useTranslation('risk');
  const { me, can } = useViewer();

  async function submit(seen: RiskAssessment) {
    await save(...submittingRisk(seen, { memberId: me.id, at: new Date().toISOString() }));
    notify.success(t('signOff.submitted'));
  }

  async function sendBack({ latest, vesselId, version }: RiskAssessment, role: RiskSigner) {
    const comment = await ask({
      title: t('sendBack.title', { version }),
      message: t('sendBack.message'),
      label: t('sendBack.label'),
      multiline: true,
      confirmLabel: t('sendBack.confirm'),
    });
    if (comment === null || !latest) return;
    const at = new Date().toISOString();
    await save(
      creating('riskSendBacks', newId(), { versionId: latest.id, vesselId, role, comment, at }),
    );
  }

  return (seen: RiskAssessment): Action[] => {
    if (seen.deleted || seen.status === 'approved' || submissionProblems(seen).length > 0)
      return [];
    const signer = nextSigner(seen);
    const myRole = RISK_SIGNERS.find((role) => signsAs(me, role, seen.vesselId));
    const actions: Action[] = [];
    if (myRole && seen.status !== 'draft') {
      actions.push({
        label: t('sendBack.action'),
        variant: 'secondary',
        onPress: () => sendBack(seen, myRole),
      });
    }
    if (!signingObstacle(me, signer, seen)) {
      actions.push({ label: t(`signOff.signAs.${signer}`), onPress: () => onSign(seen) });
    } else if (seen.status === 'draft' && can('create', 'riskVersions', seen)) {
      actions.push({ label: t('signOff.submit'), onPress: () => submit(seen) });
    }
    return actions;
  };
}

export function SignOffBar({ actions }: { actions: readonly Action[] }) {
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button key={action.label} {...action} large style={{ flexGrow: 1 }} />
      ))}
    </Row>
  );
}
