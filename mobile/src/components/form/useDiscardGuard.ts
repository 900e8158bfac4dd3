import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './unsaved';
import { usePreventRemove } from './usePreventRemove';

/**
 * Asks before a screen with unsaved changes is left, reloaded or closed. It gives the same question
 * back, for a screen that can also drop its changes without being left.
 */
export function useDiscardGuard(dirty: boolean, mayLeave?: () => boolean) {
  const navigation = useNavigation();

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave?.()) return leave();
    void confirmDiscard().then((discard) => discard && leave());
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);
  return async () => !dirty || confirmDiscard();
}
