import { useState } from 'react';
import { useTranslation } from '../../i18n';

const FEW = 5;

/** The head of a list on a detail screen, and the action that unfolds the rest. */
export function useFirstFew<Entry>(entries: readonly Entry[] = []) {
  const { t } = useTranslation('safety');
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? entries : entries.slice(0, FEW);
  const showAll = shown.length < entries.length && {
    label: t('history.all', { count: entries.length }),
    onPress: () => setUnfolded(true),
  };
  return { shown, showAll };
}
