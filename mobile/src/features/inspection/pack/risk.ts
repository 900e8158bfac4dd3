import { readRiskAssessments, reviewVerdict } from '@sternlight/domain';
import type { Block } from '../../../services/reports';
import type { PartMaker } from './binder';
import {
  asOf,
  byText,
  day,
  dayOf,
  listing,
  noted,
  sheet,
  status,
  strong,
  t,
  WIDTH,
} from './pieces';

const { date } = WIDTH;
const COLUMNS = { assessment: 0, version: 42, approved: date, review: date, status: WIDTH.status };

/** An index, and then the last approved version of each assessment with its signatures. */
export const risk: PartMaker = async (binder) => {
  const { source, vessel, today } = binder;
  const all = await readRiskAssessments(source, { where: { vesselId: vessel.id } });
  const approved = all
    .flatMap((current) => (current.lastApproved ? { current, signed: current.lastApproved } : []))
    .sort(byText(({ signed }) => signed.title));

  const rows = approved.map(({ current, signed }) => {
    const review = reviewVerdict(current, today);
    const revised = signed.status !== 'approved';
    const cells = [
      noted(strong(signed.title), revised && t('risk.revising', { version: current.version })),
      String(signed.version),
      dayOf(signed.dpaSign?.at),
      day(signed.reviewDue),
      revised && review.level !== 'red' ? strong(t('risk.revised')) : status([review]),
    ];
    return { cells };
  });
  const blocks: Block[] = [listing(COLUMNS, rows, t('risk.none'))];
  const titles = all.flatMap(({ title, lastApproved }) => (lastApproved ? [] : title)).join(', ');
  if (titles) blocks.push({ kind: 'paragraph', text: t('risk.unapproved', { titles }) });

  const { riskReport } = await import('../../risk/report');
  const { sections } = riskReport({
    vessel,
    today,
    editions: approved.map(({ signed }) => signed),
  });
  const title = t('parts.risk');
  const index = sheet(binder, { title, subject: asOf(binder), blocks });
  return [{ title, sections: [index, ...sections] }];
};
