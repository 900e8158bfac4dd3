import { typeByMime, type FileFamily } from '@sternlight/domain';
import type { IconName } from '../../components';
import type { FileFacts } from '../../database/repositories/files';
import { i18n } from '../../i18n';

const ICONS: Record<FileFamily, IconName> = {
  pdf: 'document-text-outline',
  image: 'image-outline',
  text: 'reader-outline',
  sheet: 'grid-outline',
  slides: 'easel-outline',
  drawing: 'shapes-outline',
};

export const familyOf = ({ mime }: FileFacts) => typeByMime(mime)?.family;

export const iconOf = (file: FileFacts): IconName => ICONS[familyOf(file) ?? 'text'];

/** `340 KB`, `12.4 MB` */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return i18n.t('files:size.kilobytes', { value: kilobytes });
  const megabytes = kilobytes / 1024;
  return megabytes < 1000
    ? i18n.t('files:size.megabytes', { value: megabytes.toFixed(1) })
    : i18n.t('files:size.gigabytes', { value: (megabytes / 1024).toFixed(1) });
}

/** `PDF · 12.4 MB` */
export const describeFile = ({ mime, sizeBytes }: FileFacts): string =>
  `${typeByMime(mime)?.extensions[0].toUpperCase() ?? i18n.t('files:file')} · ${formatSize(sizeBytes)}`;
