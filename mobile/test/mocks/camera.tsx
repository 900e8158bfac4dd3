import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** Stands in for expo-camera, and for expo-image-manipulator on its 12 megapixel photos. */

function cached(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return Promise.resolve({ uri: file.uri });
}

export const camera = { granted: true };
export const useCameraPermissions = () => [null, async () => camera];

export function CameraView({ ref, onCameraReady }) {
  const start = useEffectEvent(onCameraReady);
  useEffect(() => void start(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync: () => cached('taken.jpg') }));
  return null;
}

const release = () => {};
export const photoEdits = {
  resize: jest.fn(),
  renderAsync: async () => ({
    width: 4000,
    height: 3000,
    release,
    saveAsync: () => cached('resized.jpg'),
  }),
  release,
};
export const ImageManipulator = { manipulate: () => photoEdits };
export const SaveFormat = { JPEG: 'jpeg' };
