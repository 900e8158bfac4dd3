import { groupBy, monthOf } from '@sternlight/domain';
import { readTripsDuring } from '@sternlight/domain/inspection';
import type { PartMaker } from './binder';
import { chapter, monthName, spanOf, t } from './pieces';

export const log: PartMaker = async (binder) => {
  const { source, vessel, making, nameOf } = binder;
  const title = t('parts.log');
  const trips = await readTripsDuring(source, vessel, binder);
  if (trips.length === 0) {
    const nothing = { kind: 'paragraph', text: t('log.none') } as const;
    return [chapter(binder, { title, subject: spanOf(binder), blocks: [nothing] })];
  }
  const { tripReport } = await import('../../logbook/tripReport');
  return [...groupBy(trips, ({ from }) => monthOf(from))].map(([month, begun]) => ({
    title: t('log.month', { month: monthName(month) }),
    sections: begun.flatMap((trip) => tripReport({ ...trip, nameOf, now: making.now }).sections),
  }));
};
