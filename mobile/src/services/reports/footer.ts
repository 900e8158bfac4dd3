import { i18n } from '../../i18n';
import { shorten } from './measure';
import type { Section } from './model';

export const PAGE_NUMBER_WIDTH = 80;

/** A section's footer, cut to the one line that it has beside the page number. */
export const footerLine = ({ footer }: Section, width: number) =>
  shorten(footer, width - PAGE_NUMBER_WIDTH, 'note');

/** The words of "Page 2 of 5". A style sheet counts the pages itself, so it needs them apart. */
export const pageWords = () => i18n.t('pageNumber', { ns: 'reports', returnObjects: true });
