import {
  awaitedSigner,
  RISK_SIGNERS,
  riskSigners,
  type RiskSigner,
  type RiskVersion,
} from '@sternlight/domain';
import { Card, Section, Steps, type Step } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { SignatureView } from '../signature';
import { useByline } from './useByline';

/** Submitted, Master, DPA. A draft, which has no version yet, stands at the first. */
export function SignOffSteps({ version }: { version: RiskVersion | null }) {
  const { t } = useTranslation(['risk', 'common']);
  const { members, nameOf } = useViewer();
  const byline = useByline();

  const progress = (signer: RiskSigner): Omit<Step, 'title'> => {
    const signature = version?.[`${signer}Sign`];
    if (signature) {
      const caption = t('signOff.signedBy', { name: nameOf(signature.memberId) });
      return { state: 'done', caption, body: <SignatureView signature={signature} /> };
    }
    if (version?.status === 'superseded')
      return { state: 'waiting', caption: t('signOff.notSigned') };
    if (!version || awaitedSigner(version) !== signer) return { state: 'waiting' };
    const names = riskSigners(signer, version, members)
      .map(({ displayName }) => displayName)
      .join(t('signOff.or'));
    return { state: 'current', caption: names ? t('signOff.waitingFor', { names }) : undefined };
  };

  const submission: Step = {
    title: t('fields.submitted'),
    state: version ? 'done' : 'current',
    caption: version ? byline(version.authorId, version.submittedAt) : t('signOff.notSubmitted'),
  };
  const signatures = RISK_SIGNERS.map((signer) => ({
    title: t(`common:roles.${signer}`),
    ...progress(signer),
  }));
  return (
    <Section title={t('signOff.heading')}>
      <Card>
        <Steps steps={[submission, ...signatures]} />
      </Card>
    </Section>
  );
}
