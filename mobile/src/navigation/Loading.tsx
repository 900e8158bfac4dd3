import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../i18n';
import { useTheme } from '../theme';

export function Loading() {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      size="large"
      style={StyleSheet.absoluteFill}
    />
  );
}
