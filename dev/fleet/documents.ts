import { creating, plusDays, type DocumentCategory, type DraftOf } from '@sternlight/domain';
import { samplePdf } from './paper.ts';
import type { SamplePerson, Seeder, Yard } from './yard.ts';

const ABOARD: [DocumentCategory, title: string, pages: number, ...tags: string[]][] = [
  ['manual', 'Main engine service manual', 48, 'engine room'],
  ['manual', 'Generator operating instructions', 24, 'engine room', 'electrical'],
  ['manual', 'Sewage treatment plant manual', 16, 'engine room', 'MARPOL'],
  ['manual', 'Radar user guide', 32, 'bridge'],
  ['drawing', 'General arrangement', 2],
  ['drawing', 'Fire control and safety plan', 3, 'safety'],
  ['drawing', 'Bilge and ballast diagram', 1, 'engine room'],
  ['other', 'Stability booklet', 12, 'bridge'],
];

/** Uploads a sample PDF as `person`, and gives the fields with which a record cites it. */
export async function uploadPaper(person: SamplePerson, title: string, pages = 1) {
  const [form, fileName] = [new FormData(), `${title}.pdf`];
  form.append('file', new Blob([samplePdf(title, pages)]), fileName);
  return { fileName, ...(await person.api.post<{ fileKey: string }>('/files', form)).data };
}

type Paper = Omit<DraftOf<'documents'>, 'uploadedAt'> & { pages?: number };

async function file(yard: Yard, person: SamplePerson, { pages, ...paper }: Paper) {
  const id = yard.newId();
  const age = Math.ceil(yard.days / (paper.revision ?? 1));
  const uploadedAt = `${plusDays(yard.today, -age)}T09:${yard.between(10, 59)}:00Z`;
  const upload = await uploadPaper(person, paper.title, pages);
  yard.act(person, [creating('documents', id, { ...paper, ...upload, uploadedAt })], uploadedAt);
  return id;
}

export const seedDocuments: Seeder = async (yard) => {
  const inDays = (days: number) => plusDays(yard.today, days);
  const manual: Paper = { title: 'Safety management manual', category: 'manual', tags: ['ISM'] };
  const originalId = await file(yard, yard.dpa, { ...manual, pages: 36 });
  await file(yard, yard.dpa, { ...manual, pages: 40, originalId, revision: 2 });
  await file(yard, yard.dpa, {
    title: 'Document of Compliance',
    category: 'certificate',
    tags: ['ISM'],
    expiresAt: inDays(1320),
    nextSurveyAt: inDays(225),
  });

  for (const { id: vesselId, master, condition } of yard.vessels) {
    for (const [category, title, pages, ...tags] of ABOARD) {
      await file(yard, master, { vesselId, category, title, pages, tags });
    }
    const surveyIn = yard.between(120, 340);
    const certificates = [
      { title: 'Certificate of Registry' },
      {
        title: 'Safety Management Certificate',
        expiresAt: inDays(surveyIn + 730),
        nextSurveyAt: inDays(surveyIn),
      },
      {
        title: 'Ship radio licence',
        expiresAt: inDays({ red: -6, amber: 41, green: 290 }[condition]),
      },
    ];
    for (const each of certificates)
      await file(yard, master, { ...each, vesselId, category: 'certificate' });
  }
};
