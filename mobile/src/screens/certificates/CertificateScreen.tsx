import { formatDate } from '@sternlight/domain';
import { Button, DetailScreen, MenuGroup, MenuRow, Notice, Pill } from '../../components';
import { ComingReminders } from '../../features/alerts/ComingReminders';
import { CertificateFacts, CertificateScan } from '../../features/certificates/CertificateFacts';
import { describeExpiry, ExpiryPill, TYPE_ICONS } from '../../features/certificates/listing';
import { useLineage } from '../../features/certificates/queries';
import { useDeleteAction } from '../../features/records/useDeleteAction';
import { syncNow } from '../../hooks/syncNow';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

export function CertificateScreen({ route, navigation }: ScreenProps<'Certificate'>) {
  const { certificateId } = route.params;
  const { t } = useTranslation(['certificates', 'common']);
  const { can, nameOf } = useViewer();
  const deleteAction = useDeleteAction('certificates');
  const record = useLineage(certificateId);
  const mayEdit = !!record && can('edit', 'certificates', record.certificate);
  const edit = () => navigation.navigate('CertificateForm', { certificateId });

  return (
    <DetailScreen
      title={t('detail.title')}
      record={record}
      historyOf={{ table: 'certificates', id: certificateId }}
      onRefresh={syncNow}
      summary={({ certificate, renewal }) => ({
        title: certificate.title,
        subtitle: inOneLine(nameOf(certificate.memberId), t(`types.${certificate.type}`)),
        icon: TYPE_ICONS[certificate.type],
        pill: renewal ? (
          <Pill icon="refresh" label={t('status.renewed')} large />
        ) : (
          <ExpiryPill certificate={certificate} large />
        ),
      })}
      actions={({ certificate, renewal, earlier }) => [
        mayEdit && { label: t('common:edit'), icon: 'create-outline', onPress: edit },
        deleteAction(certificate, {
          title: t('detail.deleteTitle'),
          message: t(
            !renewal && earlier.length > 0 ? 'detail.deleteRenewal' : 'detail.deleteMessage',
            {
              title: certificate.title,
            },
          ),
          done: t('detail.deleted'),
        }),
      ]}
      footer={({ certificate, renewal }) =>
        mayEdit &&
        !renewal &&
        !!certificate.expiresAt && (
          <Button
            large
            icon="refresh"
            label={t('detail.renew')}
            onPress={() => navigation.navigate('CertificateForm', { renewsId: certificateId })}
          />
        )
      }
      aside={({ earlier }) => (
        <>
          <CertificateScan certificateId={certificateId} onAdd={mayEdit && edit} />
          <MenuGroup title={t('detail.earlier')}>
            {earlier.map((one) => (
              <MenuRow
                key={one.id}
                icon="time-outline"
                tone="neutral"
                label={t('detail.issued', { date: formatDate(one.issuedAt) })}
                caption={inOneLine(describeExpiry(one), one.number)}
                onPress={() => navigation.push('Certificate', { certificateId: one.id })}
              />
            ))}
          </MenuGroup>
        </>
      )}
    >
      {({ certificate, renewal }) => (
        <>
          {renewal && (
            <Notice
              message={t('detail.renewedNotice')}
              action={{
                label: t('detail.showCurrent'),
                onPress: () => navigation.replace('Certificate', { certificateId: renewal.id }),
              }}
            />
          )}
          <CertificateFacts certificate={certificate} />
          <ComingReminders area="certificates" id={certificateId} />
        </>
      )}
    </DetailScreen>
  );
}
