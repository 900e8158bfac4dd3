import { describe, expect, it } from 'vitest';
import { joinReports } from '../../mobile/src/services/reports';
import { fileNameOf } from '../../mobile/src/services/reports/fileName';
import { renderHtml } from '../../mobile/src/services/reports/html/render';
import { manuscriptOf } from '../../mobile/src/services/reports/manuscript';
import { renderPdf } from '../../mobile/src/services/reports/pdf/render';
import { runsOf, UncoveredScriptError } from '../../mobile/src/services/reports/pdf/scripts';
import { pagesOf } from './pdf.ts';

const section = (title, blocks, orientation = 'portrait') => ({
  title,
  orientation,
  footer: `${title} footer`,
  blocks,
});
const report = (title, blocks, orientation) => ({
  title,
  sections: [section(title, blocks, orientation)],
});
const saying = (text, style) => report('Note', [{ kind: 'paragraph', text, style }]);
const log = (notes) => ({
  kind: 'table',
  columns: [{ title: 'Number', width: 60 }, { title: 'Remarks' }],
  rows: notes.map((note, index) => ({ cells: [String(index), note] })),
});
const entries = Array.from({ length: 70 }, (_, index) => `Entry ${index}.`);
const pack = () =>
  joinReports(section('Inspection pack', []), [
    report('Logbook', [{ kind: 'heading', text: 'Entries' }, log(entries)]),
    { title: 'Left out', sections: [] },
    report('Rest', [log(['Before']), { kind: 'pageBreak' }, log(['After'])], 'landscape'),
  ]);

describe('a downloaded PDF', () => {
  it('repeats the header of a long table, and numbers its pages', async () => {
    const pages = await pagesOf(report('Logbook', [log(entries)]));
    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/Number Remarks 0 Entry 0\..* Logbook footer Page 1 of 2/),
      expect.stringMatching(/^Number Remarks .* Entry 69\. Logbook footer Page 2 of 2/),
    ]);
  });

  it.each([[[]], [['A short row']]])(
    'loses no word of a row taller than a page, after %j',
    async (before) => {
      const words = Array.from({ length: 2000 }, (_, index) => `w${index}`);
      const pages = await pagesOf(report('Logbook', [log([...before, words.join(' ')])]));
      expect(pages.flatMap(({ text }) => text.match(/w\d+/g) ?? [])).toEqual(words);
    },
  );

  it('joins reports of either orientation behind a cover that gives their pages', async () => {
    const pages = await pagesOf(pack());
    expect(pages.map(({ size }) => size[0])).toEqual([595, 595, 595, 842, 842]);
    expect(pages[0].text).toContain('Inspection pack Contents Logbook 2 Rest 4');
    expect(pages[4].text).toContain('After Rest footer Page 5 of 5');
  });

  it.each(['body', 'strong'])(
    'has a %s glyph for each character that it accepts',
    async (style) => {
      const accepted = Array.from({ length: 0x2800 }, (_, code) =>
        String.fromCharCode(code),
      ).filter((character) => {
        try {
          return runsOf(character, 100, style).length > 0;
        } catch {
          return false;
        }
      });
      expect(accepted).toEqual(expect.arrayContaining([...'ŁżễșΩїҐمپ°€→']));
      const pages = await pagesOf(saying(accepted.join(' '), style));
      expect(pages.at(-1).drawn).toContain('✓');
      expect(pages.filter(({ missingGlyphs }) => missingGlyphs > 0)).toHaveLength(0);
    },
  );

  it.each(['王伟', 'สมชาย', 'דוד', 'Done 👍'])('is refused rather than made without %s', (text) => {
    expect(() => renderPdf(manuscriptOf(saying(text)))).toThrow(UncoveredScriptError);
    const footed = { title: 'Note', sections: [{ ...section('Note', []), footer: text }] };
    expect(() => renderPdf(manuscriptOf(footed))).toThrow(UncoveredScriptError);
  });
});

describe('Arabic in a downloaded PDF', () => {
  const leftToRight = (text, width = 500) =>
    runsOf(text, width, 'body')
      .map((run) => run.text)
      .filter((run) => run !== ' ');

  it('keeps each word whole, the first on the right', () => {
    expect(leftToRight('by محمد عبد الله')).toEqual(['b', 'y', 'الله', 'عبد', 'محمد']);
  });

  it('keeps numbers and brackets the right way round', () => {
    expect(leftToRight('ساعة (١٢) 30')).toEqual(['3', '0', '(', '١', '٢', ')', 'ساعة']);
  });

  it('starts a wrapped text on its first line', () => {
    expect(leftToRight('محمد عبد الله الحسن', 56)).toEqual(['عبد', 'محمد', '\n', 'الحسن', 'الله']);
  });
});

describe('the HTML that a phone prints', () => {
  it.each(['styleSheet', 'printJob'])(
    'keeps typed markup as text, with margins by %s',
    (margins) => {
      const typed = '"</style></title><img src=x>';
      const signature = { name: typed, image: typed, at: '2027-03-01T08:00:00.000Z' };
      const picture = {
        width: 9,
        height: 9,
        shapes: [{ path: typed, fill: typed, stroke: typed }],
        labels: [{ text: typed, x: 0, y: 0 }],
      };
      const everywhere = report(typed, [
        { kind: 'heading', text: typed },
        { kind: 'paragraph', text: typed },
        { kind: 'facts', columns: 2, facts: [{ label: typed, value: typed }] },
        { kind: 'signatures', declaration: typed, boxes: [{ label: typed, signature }] },
        log([typed, picture]),
      ]);
      const html = renderHtml(
        joinReports({ ...section(typed, []), subject: typed }, [everywhere]),
        { margins },
      );
      expect(html.match(/<\/style|<\/title|<img/g)).toEqual(['</title', '</style']);
      expect(html).toContain('&#60;img src=x&#62;');
    },
  );

  it('turns the whole pack to landscape for one landscape section', () => {
    expect(renderHtml(pack(), { margins: 'styleSheet' })).toContain('size: 842pt 595pt');
    expect(renderHtml(saying('Hello'), { margins: 'styleSheet' })).toContain('size: 595pt 842pt');
  });

  it('ends a section with its footer where the margins cannot hold it', () => {
    expect(renderHtml(saying('Hello'), { margins: 'printJob' })).toMatch(
      /Note footer<\/p>\s*<\/section>/,
    );
  });
});

describe('the name of the file', () => {
  it('keeps the letters of any alphabet, and nothing that a path would trip on', () => {
    expect(fileNameOf({ title: '../M/Y "Олена": 100% #1?' })).toBe('M-Y-Олена-100-1.pdf');
  });

  it('fits a file system however long the title', () => {
    expect(Buffer.byteLength(fileNameOf({ title: '海'.repeat(400) }))).toBeLessThan(256);
  });
});
