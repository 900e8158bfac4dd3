import { datedDocuments, documentVerdict } from '../rules/documents/deadlines.ts';
import type { Surveyor } from './finding.ts';

/** A fleet-wide document, such as the company's Document of Compliance, counts on every vessel. */
export const surveyDocuments: Surveyor = async (survey) => {
  const everyVessel = survey.vessels.map(({ id }) => id);
  return (await datedDocuments(survey)).flatMap((document) => {
    const { id, title, vesselId } = document;
    const verdict = documentVerdict(document, survey.today);
    if (!verdict || verdict.level === 'green') return [];
    const vesselIds = vesselId ? [vesselId] : everyVessel;
    return { ...verdict, table: 'documents', id, title, vesselIds };
  });
};
