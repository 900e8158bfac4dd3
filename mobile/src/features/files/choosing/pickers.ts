import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { i18n } from '../../../i18n';
import type { Picked } from '../../../services/files/kept';
import { shelf } from '../../../services/files/shelf';

/** Keeps the small print of an A4 certificate legible, at a few hundred kilobytes. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.75;

export const photoAt = (uri: string, name?: string | null): Picked => ({
  uri,
  name: name ?? i18n.t('files:source.photoName', { at: format(new Date(), 'yyyy-MM-dd HH.mm.ss') }),
});

/** Makes a photo an upright JPEG that a satellite link can carry. Loading it applies its rotation. */
export async function resized({ uri, name }: Picked): Promise<Picked> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > LONGEST_SIDE) {
      image.release();
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      image = await context.renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: saved.uri, name: `${name.replace(/\.[a-z]+$/i, '')}.jpg` };
  } catch (cause) {
    throw new Error(i18n.t('files:source.unreadablePhoto'), { cause });
  } finally {
    context.release();
    shelf.release(uri);
  }
}

/** The system's own picker hands over only what is chosen, and so needs no permission. */
export async function pickPhotos(room: number): Promise<Picked[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
  });
  return (assets ?? []).map(({ uri, fileName }) => photoAt(uri, fileName));
}

/** Offers every file: phones know no type for a DWG, and would grey it out. */
export async function pickFiles(room: number): Promise<Picked[]> {
  return (await getDocumentAsync({ multiple: room > 1, base64: false })).assets ?? [];
}
