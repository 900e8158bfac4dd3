import { deadlineVerdict, expiryVerdict } from '../../status/deadline.ts';
import { byUrgency, type Survey, type Verdict } from '../../status/finding.ts';
import type { CalendarDate } from '../calendar.ts';
import { currentRevisions, originalIdOf, type LibraryDocument } from './revisions.ts';

const SURVEY_WARNING_DAYS = 90;
const EARLIEST_DATE = '1900-01-01';

type Fleet = Pick<Survey, 'source' | 'vessels'>;

/** The more urgent of a document's expiry and its next survey, if it has either. */
export const documentVerdict = (
  { expiresAt, nextSurveyAt }: LibraryDocument,
  today: CalendarDate,
): Verdict | undefined =>
  [
    ...(expiresAt ? [expiryVerdict(expiresAt, today)] : []),
    ...(nextSurveyAt ? [deadlineVerdict('survey', nextSurveyAt, today, SURVEY_WARNING_DAYS)] : []),
  ].sort(byUrgency)[0];

/** The current revision of each document that has ever had a date, fleet-wide or on these vessels. */
export async function datedDocuments({ source, vessels }: Fleet): Promise<LibraryDocument[]> {
  const having = (field: 'expiresAt' | 'nextSurveyAt') =>
    source.find('documents', { range: { field, from: EARLIEST_DATE } });
  const dated = (await Promise.all([having('expiresAt'), having('nextSurveyAt')])).flat();
  const later = await source.find('documents', { where: { originalId: dated.map(originalIdOf) } });
  const inService = new Set(vessels.map(({ id }) => id));
  return currentRevisions([...dated, ...later]).filter(
    ({ vesselId }) => vesselId === null || inService.has(vesselId),
  );
}

/** The documents whose expiry counts, and so is reminded of. */
export const expiringDocuments = async (fleet: Fleet) =>
  (await datedDocuments(fleet)).filter(
    (document): document is LibraryDocument & { expiresAt: CalendarDate } => !!document.expiresAt,
  );
