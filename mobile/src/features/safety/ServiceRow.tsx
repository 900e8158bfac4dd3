import { formatDate, type SafetyService } from '@sternlight/domain';
import { Stack, Text, TrailRow } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { i18n, useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import { AttachmentStrip } from '../files';

const ICONS = { service: 'build-outline', replacement: 'swap-horizontal' } as const;

/** "Serial B-20, was A-17" */
function describeMarking(
  marking: 'expiry' | 'serial',
  value: string | null,
  former: string | null,
) {
  if (!value && !former) return '';
  const now = i18n.t(`safety:history.${marking}`, {
    value: value ?? i18n.t('safety:history.unknown'),
  });
  return former && former !== value ? i18n.t('safety:history.changed', { now, former }) : now;
}

export function ServiceRow({ service, last }: { service: SafetyService; last: boolean }) {
  const { t } = useTranslation('safety');
  const { nameOf } = useViewer();
  const { work, deleted, updatedBy, updatedAt } = service;
  const [expiry = null, formerExpiry = null] = [service.expiresAt, service.formerExpiresAt].map(
    (date) => date && formatDate(date),
  );
  const lines = [
    describeMarking('expiry', expiry, formerExpiry),
    describeMarking('serial', service.serial, service.formerSerial),
    service.notes,
  ].filter(Boolean);

  return (
    <TrailRow
      title={t('history.entry', {
        work: t(`service.works.${work}`),
        date: formatDate(service.doneAt),
      })}
      caption={inOneLine(service.provider, nameOf(service.authorId))}
      icon={deleted ? 'close' : ICONS[work]}
      tone={deleted ? 'neutral' : 'accent'}
      last={last}
      body={
        <Stack gap="sm">
          {lines.length > 0 && (
            <Text variant="caption" tone={deleted ? 'muted' : 'default'} selectable>
              {lines.join('\n')}
            </Text>
          )}
          <AttachmentStrip parentId={service.id} />
          {deleted && (
            <Text variant="caption" tone="red">
              {t('history.voidedBy', { name: nameOf(updatedBy), when: formatDateTime(updatedAt) })}
            </Text>
          )}
        </Stack>
      }
    />
  );
}
