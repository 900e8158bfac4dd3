import { i18n } from '../../i18n';
import type { Report, Section } from './model';
import { PRODUCT } from './paper';

/** Makes one PDF of several reports, behind a cover that ends in their contents. */
export function joinReports(cover: Section, reports: readonly Report[]): Report {
  const parts = reports.filter(({ sections }) => sections.length > 0);
  let next = 1;
  const entries = parts.map(({ title, sections }) => {
    const section = next;
    next += sections.length;
    return { title, section };
  });
  const front: Section = {
    ...cover,
    title: PRODUCT,
    subject: '',
    blocks: [
      { kind: 'space', height: 90 },
      { kind: 'paragraph', text: cover.title, style: 'display' },
      { kind: 'paragraph', text: cover.subject ?? '', style: 'title' },
      { kind: 'space', height: 18 },
      ...cover.blocks,
      { kind: 'heading', text: i18n.t('contents', { ns: 'reports' }) },
      { kind: 'contents', entries },
    ],
  };
  return {
    title: [cover.title, cover.subject].filter(Boolean).join(', '),
    sections: [front, ...parts.flatMap(({ sections }) => sections)],
  };
}
