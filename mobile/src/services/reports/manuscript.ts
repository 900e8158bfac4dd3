import { i18n } from '../../i18n';
import { basicBlock } from './boxes';
import { shorten } from './measure';
import type { BasicBlock, Report, Section } from './model';
import { contentWidth, PAGE_NUMBER_WIDTH, type Orientation } from './paper';

/** A report with every word chosen, so that a renderer needs nothing else of the app. */
export interface Manuscript extends Report {
  sections: FittedSection[];
  /** The words of "Page 2 of 5". A style sheet counts the pages itself, so it needs them apart. */
  pageWords: { page: string; of: string };
}

/** Its footer is cut to the one line that it has beside the page number. */
export interface FittedSection extends Section {
  blocks: BasicBlock[];
}

function fitted(section: Section, orientation = section.orientation): FittedSection {
  const width = contentWidth(orientation);
  return {
    ...section,
    orientation,
    footer: shorten(section.footer, width - PAGE_NUMBER_WIDTH, 'note'),
    blocks: section.blocks.map((block) => basicBlock(block, width)),
  };
}

/** With an `orientation`, every section is turned that way. */
export const manuscriptOf = (report: Report, orientation?: Orientation): Manuscript => ({
  title: report.title,
  sections: report.sections.map((section) => fitted(section, orientation)),
  pageWords: i18n.t('pageNumber', { ns: 'reports', returnObjects: true }),
});
