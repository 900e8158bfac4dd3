import type { ImageProps } from 'expo-image';
import { onDemand } from '../../hooks/onDemand';

const useExpoImage = onDemand(() => import('expo-image'));

/** expo-image, fetched later: several areas show pictures, but the first screen has none. */
export function Image(props: ImageProps) {
  const expo = useExpoImage();
  return expo && <expo.Image {...props} />;
}
