import { useEffect } from 'react';
import { create } from 'zustand';
import type * as Libraries from './libraries';

export { Fragment as GestureRoot } from 'react';

const FIRST_SCREEN_MS = 500;

const useLoaded = create<{ motion?: typeof Libraries }>(() => ({}));

export async function loadMotion() {
  const motion = await import('./libraries');
  useLoaded.setState({ motion });
  return motion;
}

export function useMotion() {
  useEffect(() => {
    const timer = setTimeout(() => void loadMotion().catch(console.warn), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return useLoaded(({ motion }) => motion);
}
