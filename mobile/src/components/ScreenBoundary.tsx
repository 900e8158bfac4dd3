import { NavigationContext } from '@react-navigation/native';
import { Component, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { queryClient } from '../hooks/queryClient';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';
import { Blank } from './Blank';
import { Button } from './Button';

function Crash({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const styles = useStyles();
  return (
    <View role="alert" style={styles.crash}>
      <Blank
        icon="help-buoy-outline"
        title={t('failure.crash')}
        message={t('failure.crashHint')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
      {navigation?.canGoBack() && (
        <Button variant="quiet" label={t('back')} onPress={() => navigation.goBack()} />
      )}
    </View>
  );
}

interface Props {
  children: ReactNode;
  /** In place of the full-screen message, around a part of a screen. */
  fallback?: ReactNode;
}

/** Keeps a fault in one screen from taking down the app. */
export class ScreenBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  /** A read that failed would otherwise throw its old error at the next visit, without a try. */
  override componentDidCatch() {
    queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return this.props.fallback ?? <Crash onRetry={() => this.setState({ crashed: false })} />;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  crash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
}));
