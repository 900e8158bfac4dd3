const WORDS =
  'Isolate the supply and relieve the pressure before any work. Inspect seals, hoses and clamps. Record the reading and renew worn parts.';

const stream = (content: string) =>
  `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;

function drawing(title: string, page: number): string {
  const lines = WORDS.split(/(?<=\.) /).map((line, step) => `(${page}.${step + 1}  ${line}) '`);
  return `0.29 0.25 0.85 rg 0 742 595 100 re f
    BT 1 g /F 24 Tf 56 780 Td (${title}) Tj ET
    BT 0.1 g /F 18 Tf 56 690 Td (Section ${page}) Tj /F 12 Tf 0 -12 Td 22 TL ${lines.join(' ')} ET
    0.6 G 56 320 483 250 re S 130 400 120 90 re S 345 400 120 90 re S 250 445 m 345 445 l S`;
}

/** A PDF to stand in for a manual. `padding` adds that many bytes to each page, as scans would. */
export function samplePdf(title: string, pages = 1, padding = 0): Buffer<ArrayBuffer> {
  const numbers = Array.from({ length: pages }, (_, index) => 4 + index);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${numbers.map((number) => `${number} 0 R`).join(' ')}]
       /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...numbers.map((number) => `<< /Type /Page /Parent 2 0 R /Contents ${number + pages} 0 R >>`),
    ...numbers.map((_, index) => stream(drawing(title, index + 1) + ' '.repeat(padding))),
  ];
  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer << /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${pdf.length}`;
  return Buffer.from(`${pdf}${table}${trailer}\n%%EOF\n`, 'latin1');
}
