import type { ImageProps } from 'expo-image';
import { lazy, Suspense } from 'react';

const ExpoImage = lazy(async () => ({ default: (await import('expo-image')).Image }));

/** expo-image, fetched for the first picture: several areas show them, but the first screen has none. */
export const Image = (props: ImageProps) => (
  <Suspense>
    <ExpoImage {...props} />
  </Suspense>
);
