import type { RestBreach } from '@sternlight/domain';
import { shorten, type Block, type Row, type TextStyle } from '../../../services/reports';
import { describeBreach, letterOf, t } from './words';

interface Entry {
  /** The day or the box that the text belongs to. */
  about: string;
  text: string;
  breaches?: readonly RestBreach[];
}

/**
 * Keeps a record on its one page without losing a word. Whatever is too long for its box is cut
 * there, given a number, and printed in full on a continuation sheet, as on a paper form.
 */
export class Notes {
  private readonly rows: Row[] = [];

  get count(): number {
    return this.rows.length;
  }

  /** What to print in a box of one line. */
  fit({ about, text, breaches = [] }: Entry, width: number, style: TextStyle): string {
    const number = this.count + 1;
    const shown = shorten(text, width, style, t('notes.mark', { number }));
    if (shown !== text) {
      const found = breaches.map(
        (breach) => `(${letterOf(breach.code)}) ${describeBreach(breach)}`,
      );
      this.rows.push({ cells: [String(number), about, text, found.join('\n') || '–'] });
    }
    return shown;
  }

  blocks(): Block[] {
    return [
      { kind: 'paragraph', text: t('notes.intro') },
      {
        kind: 'table',
        columns: [
          { title: t('notes.number'), width: 30, align: 'center' },
          { title: t('notes.about'), width: 90 },
          { title: t('notes.text') },
          { title: t('notes.breaches'), width: 300 },
        ],
        rows: this.rows,
      },
    ];
  }
}
