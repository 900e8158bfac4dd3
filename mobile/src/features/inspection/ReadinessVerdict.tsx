import { formatDate, tally } from '@sternlight/domain';
import { checkedSpan, type Concern } from '@sternlight/domain/inspection';
import { IconSquare, LevelPill, Row, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

interface Props {
  /** Undefined until the check has an answer. */
  concerns: Concern[] | undefined;
  /** The device may lack some of the records. */
  doubtful: boolean;
}

const ICONS = {
  checking: 'hourglass-outline',
  downloading: 'cloud-download-outline',
  found: 'clipboard-outline',
  ready: 'checkmark-circle-outline',
  unsure: 'help-circle-outline',
} as const;

function verdictOf({ concerns, doubtful }: Props, complete: boolean): keyof typeof ICONS {
  if (!concerns) return complete ? 'checking' : 'downloading';
  if (concerns.length > 0) return 'found';
  return doubtful ? 'unsure' : 'ready';
}

/** The answer in one line. It is green only on a device that is known to have every record. */
export function ReadinessVerdict(props: Props) {
  const { t } = useTranslation('inspection');
  const { from } = checkedSpan(useToday());
  const verdict = verdictOf(
    props,
    useSyncStatus((status) => status.complete),
  );
  const { red, amber, level } = tally(props.concerns ?? []);
  const tone = verdict === 'found' || verdict === 'ready' ? level : 'neutral';
  return (
    <Stack>
      <Row>
        <IconSquare icon={ICONS[verdict]} tone={tone} size={56} />
        <Stack grow gap="xs" aria-live="polite">
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`verdict.${verdict}`, { count: red + amber })}
          </Text>
          {verdict === 'found' && (
            <Row gap="xs" wrap>
              {red > 0 && <LevelPill level="red" label={t('serious', { count: red })} />}
              {amber > 0 && <LevelPill level="amber" label={t('lesser', { count: amber })} />}
            </Row>
          )}
        </Stack>
      </Row>
      <Text variant="caption" tone="muted">
        {t('period', { from: formatDate(from) })}
      </Text>
    </Stack>
  );
}
