import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { i18n } from '../../i18n';
import { DRAWING_MS } from '../../utils/afterDrawing';

/**
 * Names the browser's tab once the screen is drawn, since the browser then redraws its own window.
 * As a navigation option, a title would also draw every navigator again.
 */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      const name = () => (document.title = i18n.t('navigation:pageTitle', { title }));
      const timer = setTimeout(name, DRAWING_MS);
      return () => clearTimeout(timer);
    }, [title]),
  );
}
