import { useEffect, useEffectEvent } from 'react';
import { preloads } from '../hooks/onDemand';
import { queryClient } from '../hooks/queryClient';
import { buildStyles, useTheme } from '../theme';

const FIRST_SCREEN_MS = 500;
const BETWEEN_PARTS_MS = 30;

/** Loads the rest of the app part by part after the first badges are drawn, pausing so that taps get through. */
export function usePreloading() {
  const theme = useTheme();
  const style = useEffectEvent(() => buildStyles(theme));
  useEffect(() => {
    let wanted = true;
    let timer = setTimeout(loadNext, FIRST_SCREEN_MS);

    function loadNext() {
      if (queryClient.isFetching({ queryKey: ['findings'] }) > 0) return pause();
      style();
      // A part that fails here is fetched again, and its failure shown, when it is opened.
      preloads.shift()?.().then(pause, pause);
    }
    function pause() {
      if (wanted) timer = setTimeout(loadNext, BETWEEN_PARTS_MS);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, []);
}
