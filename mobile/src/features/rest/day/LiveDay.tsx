import type { RestDay } from '@sternlight/domain';
import { useState } from 'react';
import { Pill, Row, Stack, Text } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { formatHours } from '../../../utils/format';
import { lookOf, statusOf } from '../words';
import { DayGrid } from './DayGrid';
import { DayNotices } from './DayNotices';
import type { Stroke } from './stroke';
import type { Drafts } from './useDrafts';

interface Props extends Pick<Drafts, 'preview' | 'onStroke'> {
  day: RestDay;
  editable: boolean;
}

/**
 * The grid and its verdict: all that is redrawn under a moving finger. Whatever comes and goes
 * with the verdict lies below the grid, so that the grid never moves.
 */
export function LiveDay({ editable, preview, onStroke, ...props }: Props) {
  const { t } = useTranslation('rest');
  const today = useToday();
  const [trace, setTrace] = useState<Stroke | null>(null);
  const day = (trace && preview(trace)) ?? props.day;
  return (
    <>
      <Stack gap="sm">
        <Row aria-live="polite">
          <Stack grow>
            {day.verdict ? (
              <Text variant="heading" numberOfLines={1}>
                {t('day.rested', { hours: formatHours(day.verdict.restHours) })}
              </Text>
            ) : (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {editable && t('day.gridHint')}
              </Text>
            )}
          </Stack>
          <Pill large {...lookOf(statusOf(day, today))} />
        </Row>
        <DayGrid day={day} editable={editable} onTrace={setTrace} onStroke={onStroke} />
      </Stack>
      <DayNotices day={day} />
    </>
  );
}
