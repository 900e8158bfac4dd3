import { shelf } from '../files/shelf';
import { fileNameOf } from './fileName';
import { renderHtml } from './html/render';
import { manuscriptOf } from './manuscript';
import type { Delivery, Report } from './model';
import { typeset } from './pdf/press';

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
  const pdf = await typeset(manuscriptOf(report));
  if (!pdf) {
    await print(report);
    return 'printDialog';
  }
  await shelf.handOut({ fileName: fileNameOf(report), mime: 'application/pdf' }, pdf);
  return 'download';
}
