import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { currentSession } from '../store/session';
import { queryClient } from './queryClient';

const SERVER = 'server';

/** Something that only the server knows. While its screen is in front, each round of sync asks again. */
export function useServerAnswer<Answer>(name: string, ask: () => Promise<Answer>) {
  const { data, error, refetch } = useQuery({ queryKey: [SERVER, name], queryFn: ask });
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      return currentSession().link.listen(({ state }) => {
        if (state !== 'syncing') void refetch();
      });
    }, [refetch]),
  );
  return { data, error };
}

/** Asks ahead of the `useServerAnswer` that may want it, unless there is an answer already. */
export const askServerEarly = (name: string, ask: () => Promise<unknown>) =>
  void queryClient.prefetchQuery({ queryKey: [SERVER, name], queryFn: ask });

/** Brings the answers on screen up to date, as after a request that changed them. */
export const askServerAgain = () => queryClient.invalidateQueries({ queryKey: [SERVER] });
