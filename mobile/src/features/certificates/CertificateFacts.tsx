import { formatDate, type Certificate } from '@sternlight/domain';
import { Card, Facts, Section, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { AttachmentStrip } from '../files';
import { useAttachments } from '../files/useAttachments';

export function CertificateFacts({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation('certificates');
  const { number, issuer, issuedAt, expiresAt } = certificate;
  const expiry = expiresAt ? formatDate(expiresAt) : t('status.undated');
  return (
    <Section title={t('detail.details')}>
      <Card>
        <Facts
          items={[
            { label: t('fields.number'), value: number },
            { label: t('fields.issuer'), value: issuer },
            { label: t('fields.issuedAt'), value: formatDate(issuedAt) },
            { label: t('fields.expiresAt'), value: expiry },
          ]}
        />
      </Card>
    </Section>
  );
}

export function CertificateScan(props: { certificateId: string; onAdd: (() => void) | false }) {
  const { certificateId, onAdd } = props;
  const { t } = useTranslation('certificates');
  const scans = useAttachments(certificateId);
  if (scans?.length !== 0)
    return <AttachmentStrip parentId={certificateId} title={t('fields.scan')} />;
  return (
    <Section
      title={t('fields.scan')}
      action={onAdd && { label: t('detail.addScan'), onPress: onAdd }}
    >
      <Card>
        <Text tone="muted">{t('detail.noScan')}</Text>
      </Card>
    </Section>
  );
}
