import { expect, test } from 'vitest';
import { claimedType, safeFileName } from './index.ts';

test.each([
  ['Spares.CSV', 'application/vnd.ms-excel', 'text/csv'],
  ['Scan 12.30', 'application/pdf', 'application/pdf'],
  ['hull.dwg', 'application/octet-stream', 'image/vnd.dwg'],
  ['setup.exe', 'application/pdf', undefined],
  ['logo.svg', 'image/svg+xml', undefined],
])('%s, called %s, claims to be %s', (name, called, mime) => {
  expect(claimedType(name, called)?.mime).toBe(mime);
});

test.each([
  ['Étagère (Тест).PDF', 'Étagère (Тест).pdf'],
  ['../../in/out #2?', '_.._in_out _2_.pdf'],
  ['manual.exe', 'manual.exe.pdf'],
  ['really-a-pdf.txt', 'really-a-pdf.pdf'],
  ['', 'File.pdf'],
  ['𠮷'.repeat(100), `${'𠮷'.repeat(60)}.pdf`],
])('a PDF named %j is kept as %j', (name, safe) => {
  expect(safeFileName(name, 'application/pdf')).toBe(safe);
});
