import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../i18n';
import { confirm } from '../questions';

/** Asks before a screen with unsaved changes is left, reloaded or closed. */
export function useDiscardGuard(dirty: boolean, mayLeave?: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave?.()) return leave();
    void confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      danger: true,
    }).then((discard) => discard && leave());
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);
}
