import type { Companion } from '../session/types';

export const filesCompanion: Companion = {
  run: () => Promise.resolve(),
  forget: () => Promise.resolve(),
};
