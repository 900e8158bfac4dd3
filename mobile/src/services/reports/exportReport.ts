import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { outgoingFile } from '../files/outgoing';
import { fileNameOf } from './fileName';
import { htmlOrientation, renderHtml } from './html/render';
import type { Delivery, Report } from './model';
import { A4, MARGINS } from './paper';

/** On iOS the footer is part of the content, which so needs the room kept for it. */
const IOS_MARGINS = { ...MARGINS, bottom: 18 };

/** Prints the report to a PDF file and opens the share sheet for it. */
export async function exportReport(report: Report): Promise<Delivery> {
  // A file has no orientation option: the page is as wide and as high as it is told.
  const { uri } = await printToFileAsync({
    ...A4[htmlOrientation(report)],
    ...(Platform.OS === 'ios'
      ? { html: renderHtml(report, { margins: 'printJob' }), margins: IOS_MARGINS }
      : // Left alone, Android's web view would print at the phone's own text size.
        { html: renderHtml(report, { margins: 'styleSheet' }), textZoom: 100 }),
  });

  const file = outgoingFile(fileNameOf(report));
  await new File(uri).move(file);

  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: report.title,
  });
  return 'shareSheet';
}
