import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../../theme';
import { notify } from '../notify';

/** The pull-to-refresh control of a scrolling view. Browsers have none. */
export function useRefresh(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = () => {
    setRefreshing(true);
    void Promise.resolve(onRefresh())
      .catch(notify.error)
      .then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
