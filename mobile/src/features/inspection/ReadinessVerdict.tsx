import { formatDate, tally } from '@sternlight/domain';
import { checkedSpan, type Concern } from '@sternlight/domain/inspection';
import { IconSquare, LevelPill, Row, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

interface Props {
  /** Undefined until the check has an answer. */
  concerns: Concern[] | undefined;
  approvedBreaches: number | undefined;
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
  const { concerns = [], approvedBreaches } = props;
  const { red, amber, level } = tally(concerns);
  const lapsing = concerns.filter(({ group }) => group === 'lapsing').length;
  const counts = [
    { name: 'serious', level: 'red', count: red },
    { name: 'lesser', level: 'amber', count: amber - lapsing },
    { name: 'lapsing', level: 'amber', count: lapsing },
  ] as const;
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
              {counts.map(
                ({ name, level, count }) =>
                  count > 0 && <LevelPill key={name} level={level} label={t(name, { count })} />,
              )}
            </Row>
          )}
        </Stack>
      </Row>
      <Text variant="caption" tone="muted">
        {t('period', { from: formatDate(from) })}
        {!!approvedBreaches && ` ${t('approvedBreaches', { count: approvedBreaches })}`}
      </Text>
    </Stack>
  );
}
