import './node20.ts';
import { createRequire } from 'node:module';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import pdfMake from 'pdfmake';
import type { Report } from '../../mobile/src/services/reports';
import { manuscriptOf } from '../../mobile/src/services/reports/manuscript';
import { renderPdf } from '../../mobile/src/services/reports/pdf/render';

const font = (file: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}.ttf`);
const normal = font('inter/400Regular/Inter_400Regular');
const bold = font('inter/600SemiBold/Inter_600SemiBold');
const arabic = font('noto-sans-arabic/500Medium/NotoSansArabic_500Medium');

pdfMake.setFonts({ Inter: { normal, bold }, Arabic: { normal: arabic, bold: arabic } });
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setLocalAccessPolicy((path) => [normal, bold, arabic].includes(path));

/** The PDF that the web app would download, made in Node with the same fonts. */
export const pdfOf = (report: Report) =>
  pdfMake.createPdf(renderPdf(manuscriptOf(report))).getBuffer();

/** Reads that PDF back. `drawn` is glyph by glyph, since text extracts even where a glyph is missing. */
export async function pagesOf(report: Report) {
  const task = getDocument({ data: new Uint8Array(await pdfOf(report)), stopAtErrors: true });
  const pdf = await task.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    const glyphs = argsArray
      .flatMap((args, index) => (fnArray[index] === OPS.showText ? args[0] : []))
      .filter((glyph) => typeof glyph === 'object');
    pages.push({
      size: page.view.slice(2),
      text: items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
      drawn: glyphs.map(({ unicode }) => unicode).join(''),
      missingGlyphs: glyphs.filter(({ unicode }) => unicode === '\0').length,
    });
  }
  await task.destroy();
  return pages;
}
