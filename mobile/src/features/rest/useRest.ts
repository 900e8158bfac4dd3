import {
  field,
  monthOf,
  readRestBooks,
  type DateSpan,
  type MemberRestBook,
  type Vessel,
} from '@sternlight/domain';
import type { ScreenAction } from '../../components';
import { useDownloaded } from '../../hooks/useDownloaded';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { exportReport } from '../../services/reports/exportReport';
import { currentSession } from '../../store/session';
import { newId } from '../../utils/ids';

interface Shelf {
  vessel: Vessel;
  books: MemberRestBook[];
}

/**
 * A vessel's books, or one member's; null if there is no such vessel. It is undefined until the
 * device has all its records, since a day that has not arrived would count as rest.
 */
export const useRestBooks = (vesselId: string, span: DateSpan, memberId?: string) =>
  useDownloaded(
    ['rest', vesselId, span, memberId],
    async (source): Promise<Shelf | null> => {
      const [vessel] = await source.find('vessels', { where: { id: vesselId } });
      return vessel ? { vessel, books: await readRestBooks(source, vessel, span, memberId) } : null;
    },
    { keepLast: true },
  );

/** The date that an address names, or today if it names none that is real. */
export function useDateParam(date: string | undefined) {
  const today = useToday();
  return field.date.safeParse(date).data ?? today;
}

export const useMonthParam = (month = '') => monthOf(useDateParam(`${month}-01`));

/** "Export PDF" for one member's month, or the whole crew's. */
export function useExport(vessel: Vessel | undefined, month: string, memberId?: string) {
  const { t } = useTranslation('rest');
  const today = useToday();
  if (!vessel) return undefined;
  return {
    label: t('export'),
    icon: 'share-outline',
    async onPress() {
      const { restReport } = await import('./sheet');
      const wanted = { vessel, month, today, memberId };
      await exportReport(await restReport(currentSession().replica, wanted));
    },
  } satisfies ScreenAction;
}

export const newAct = () => ({ id: newId(), at: new Date().toISOString() });
