import { CERTIFICATE_TYPES, crewOf, type Certificate } from '@sternlight/domain';
import { FormGate } from '../../components';
import { CertificateForm } from '../../features/certificates/CertificateForm';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

/** A renewal has a number, dates and a scan of its own. */
const renewalOf = ({ id, memberId, type, title, issuer }: Certificate) => ({
  renewsId: id,
  memberId,
  type,
  title,
  issuer,
});

export function CertificateFormScreen({ route }: ScreenProps<'CertificateForm'>) {
  const { certificateId, renewsId, memberId, vesselId = '', title = '', type } = route.params ?? {};
  const { t } = useTranslation('certificates');
  const { can, me, members } = useViewer();
  const existingId = certificateId ?? renewsId;
  const existing = useRecord('certificates', existingId);
  const heading = t(certificateId ? 'form.edit' : renewsId ? 'form.renew' : 'form.add');

  const holders = crewOf(vesselId, members).filter(({ id }) =>
    can('create', 'certificates', { memberId: id }),
  );
  const blank = {
    memberId: memberId ?? (holders.length > 1 ? undefined : (holders[0] ?? me).id),
    type: CERTIFICATE_TYPES.find((known) => known === type),
    title,
  };
  const start = existingId ? existing && renewalOf(existing) : blank;
  return (
    <FormGate
      title={heading}
      record={members.length > 0 ? start : undefined}
      allowed={(draft) => can('edit', 'certificates', { memberId: draft.memberId ?? me.id })}
    >
      {(draft) => (
        <CertificateForm
          heading={heading}
          certificate={certificateId && existing ? existing : null}
          start={draft}
          holders={holders}
        />
      )}
    </FormGate>
  );
}
