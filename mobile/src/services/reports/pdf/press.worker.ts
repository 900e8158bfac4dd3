/** A browser worker that answers each job with its PDF, or with null if the fonts lack a character. */
import pdfMake from 'pdfmake/build/pdfmake';
import type { TFontDictionary } from 'pdfmake/interfaces';
import type { Manuscript } from '../manuscript';
import { renderPdf } from './render';
import { UncoveredScriptError } from './scripts';

export interface Job {
  manuscript: Manuscript;
  fonts: TFontDictionary;
}

async function pdfOf({ manuscript, fonts }: Job): Promise<Uint8Array | null> {
  pdfMake.setFonts(fonts);
  try {
    return await pdfMake.createPdf(renderPdf(manuscript)).getBuffer();
  } catch (error) {
    if (error instanceof UncoveredScriptError) return null;
    throw error;
  }
}

addEventListener('message', ({ data }: MessageEvent<Job>) => {
  pdfOf(data).then((pdf) => postMessage(pdf), reportError);
});
