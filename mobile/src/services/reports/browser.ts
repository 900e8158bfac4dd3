import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { Asset } from 'expo-asset';
import pdfMake from 'pdfmake/build/pdfmake';
import { fileNameOf } from './fileName';
import { renderHtml } from './html/render';
import type { Delivery, Report } from './model';
import { renderPdf } from './pdf/render';
import { UncoveredScriptError } from './pdf/scripts';

const addressOf = (font: number) => new URL(Asset.fromModule(font).uri, document.baseURI).href;

const arabic = addressOf(NotoSansArabic_500Medium);
pdfMake.setFonts({
  Inter: { normal: addressOf(Inter_400Regular), bold: addressOf(Inter_600SemiBold) },
  Arabic: { normal: arabic, bold: arabic },
});

/** Opens the print dialog, where the browser sets the report in the system's fonts. */
async function print(report: Report): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = renderHtml(report, { margins: 'styleSheet' });
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

/** Downloads the report, or has the browser print one in a script that the bundled fonts lack. */
export async function deliver(report: Report): Promise<Delivery> {
  try {
    await pdfMake.createPdf(renderPdf(report)).download(fileNameOf(report));
    return 'download';
  } catch (error) {
    if (!(error instanceof UncoveredScriptError)) throw error;
    await print(report);
    return 'printDialog';
  }
}
