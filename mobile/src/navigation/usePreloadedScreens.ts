import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '../hooks/queryClient';
import { buildStyles, useTheme } from '../theme';
import { signedInRoutes } from './routes';

const FIRST_SCREEN_MS = 500;
const BETWEEN_AREAS_MS = 30;

/** Loads the areas one by one after the first badges are drawn, pausing so that taps get through. */
export function usePreloadedScreens() {
  const theme = useTheme();
  const style = useEffectEvent(() => buildStyles(theme));
  useEffect(() => {
    const waiting = [...new Set(signedInRoutes.map((route) => route.preload))];
    let timer = setTimeout(loadNext, FIRST_SCREEN_MS);

    function loadNext() {
      if (queryClient.isFetching({ queryKey: ['findings'] }) > 0) return pause();
      style();
      // An area that fails here is fetched again, and its failure shown, when it is opened.
      waiting.shift()?.().then(pause, pause);
    }
    function pause() {
      timer = setTimeout(loadNext, BETWEEN_AREAS_MS);
    }
    return () => {
      waiting.length = 0;
      clearTimeout(timer);
    };
  }, []);
}
