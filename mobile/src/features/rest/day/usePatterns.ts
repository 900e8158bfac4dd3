import {
  alphabetically,
  REST_PATTERNS,
  restCellsOfPattern,
  type RestEntry,
} from '@sternlight/domain';
import { useMemo } from 'react';
import type { IconName } from '../../../components';
import { useRecords } from '../../../hooks/useRecords';
import { useTranslation } from '../../../i18n';

export interface Pattern {
  value: string;
  label: string;
  icon?: IconName;
  hours: Pick<RestEntry, 'restCells' | 'leave'>;
}

/** Another day's hours as a pattern, if it has any. */
export const copying = (day: RestEntry | undefined, label: string): Pattern[] =>
  day?.restCells
    ? [
        {
          value: 'copy',
          label,
          icon: 'copy-outline',
          hours: { restCells: day.restCells, leave: day.leave },
        },
      ]
    : [];

/** The member's own patterns, then the usual ones. */
export function usePatterns(): Pattern[] {
  const { t } = useTranslation('rest');
  const own = useRecords('restPatterns');
  return useMemo(
    () => [
      ...(own ?? [])
        .map(({ id, name, restCells }): Pattern => {
          return {
            value: id,
            label: name,
            icon: 'star-outline',
            hours: { restCells, leave: false },
          };
        })
        .sort((a, b) => alphabetically(a.label, b.label)),
      ...REST_PATTERNS.map((value) => ({
        value,
        label: t(`pattern.${value}`),
        hours: { restCells: restCellsOfPattern(value), leave: value === 'leave' },
      })),
    ],
    [own, t],
  );
}
