import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { Asset } from 'expo-asset';
import type { Manuscript } from '../manuscript';
import type { Job } from './press.worker';

const addressOf = (font: number) => new URL(Asset.fromModule(font).uri, document.baseURI).href;

const arabic = addressOf(NotoSansArabic_500Medium);
const fonts = {
  Inter: { normal: addressOf(Inter_400Regular), bold: addressOf(Inter_600SemiBold) },
  Arabic: { normal: arabic, bold: arabic },
};

const idle: Worker[] = [];

/**
 * The PDF, or null if the bundled fonts lack one of its characters. A worker makes it, since a long
 * one takes seconds, in which no tap would be answered and no other tab could save.
 */
export function typeset(manuscript: Manuscript): Promise<Uint8Array | null> {
  const worker = idle.pop() ?? new Worker(new URL('./press.worker', window.location.href));
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => {
      idle.push(worker);
      resolve(data);
    };
    worker.onerror = ({ message }) => {
      worker.terminate();
      reject(new Error(message));
    };
    worker.postMessage({ manuscript, fonts } satisfies Job);
  });
}
