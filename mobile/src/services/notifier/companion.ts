import type { Companion } from '../session/types';

export const remindersCompanion: Companion = {
  run: () => Promise.resolve(),
  forget: () => Promise.resolve(),
};
