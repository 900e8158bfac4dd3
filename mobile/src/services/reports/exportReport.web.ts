import type { Delivery, Report } from './model';

/** Downloads the report as a PDF. pdfmake and the renderers are loaded by the first export. */
export async function exportReport(report: Report): Promise<Delivery> {
  const { deliver } = await import('./browser');
  return deliver(report);
}
