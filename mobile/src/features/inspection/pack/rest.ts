import { datesIn, monthOf, spanOfMonth } from '@sternlight/domain';
import type { Report } from '../../../services/reports';
import type { PartMaker } from './binder';
import { chapter, monthName, spanOf, t } from './pieces';

/** Everyone's sheet for each month. Months that nobody recorded are named, in place of blank forms. */
export const rest: PartMaker = async (binder) => {
  const { source, vessel, today } = binder;
  const { restReport } = await import('../../rest/sheet');
  const reports: Report[] = [];
  const blank: string[] = [];

  for (const month of new Set(datesIn(binder).map(monthOf))) {
    const name = monthName(month);
    const [recorded] = await source.find('restDays', {
      where: { vesselId: vessel.id, planned: false },
      range: { field: 'date', ...spanOfMonth(month) },
      limit: 1,
    });
    if (recorded) {
      const sheets = await restReport(source, { vessel, month, today });
      reports.push({ ...sheets, title: t('rest.month', { month: name }) });
    } else blank.push(name);
  }
  if (blank.length === 0) return reports;

  const text = t('rest.none', { months: blank.join(', ') });
  const title = t(reports.length > 0 ? 'rest.blank' : 'parts.rest');
  return [
    ...reports,
    chapter(binder, { title, subject: spanOf(binder), blocks: [{ kind: 'paragraph', text }] }),
  ];
};
