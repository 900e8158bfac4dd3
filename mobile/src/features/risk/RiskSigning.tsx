import { nextSigner, signingRisk, type RiskAssessment, type Signature } from '@sternlight/domain';
import { notify } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { newId } from '../../utils/ids';
import { SigningSheet } from '../signature';
import { declarationOf } from './words';

/** Signs `seen`, the assessment as it was on screen, whatever a sync has brought in since. */
export function RiskSigning({ seen, onClose }: { seen: RiskAssessment; onClose: () => void }) {
  const { t } = useTranslation('risk');
  const { me } = useViewer();
  const signer = nextSigner(seen);
  async function sign(signature: Signature) {
    await save(...signingRisk(seen, newId(), { ...signature, memberId: me.id }));
    notify.success(t(`signOff.done.${signer}`));
  }
  return (
    <SigningSheet
      open
      title={t(`signOff.signAs.${signer}`)}
      declaration={declarationOf(signer, seen)}
      signerName={me.displayName}
      onSign={sign}
      onClose={onClose}
    />
  );
}
