import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Icon, IconButton, ProgressBar, Row, Stack, Text, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { hideFirstSteps, useFirstSteps } from './firstSteps';

/** A new organisation's next steps, each leading to where it is done on `vesselId`. */
export function GettingStarted({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('fleet', { keyPrefix: 'start' });
  const navigation = useNavigation();
  const styles = useStyles();
  const steps = useFirstSteps();
  if (!steps) return null;

  const left = steps.filter((step) => !step.done);
  const [done, total] = [steps.length - left.length, steps.length];
  return (
    <Card style={styles.card}>
      <Row>
        <Stack grow gap="xs">
          <Text variant="strong" role="heading" aria-level={2}>
            {t('title')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('progress', { done, total })}
          </Text>
        </Stack>
        <IconButton icon="close" tone="muted" label={t('hide')} onPress={hideFirstSteps} />
      </Row>
      <ProgressBar value={done / total} label={t('title')} />
      <Row gap="sm" wrap>
        {left.map(({ name, icon, open }) => (
          <Touchable key={name} style={styles.step} onPress={() => open(navigation, vesselId)}>
            <Icon name={icon} tone="accent" />
            <View style={styles.words}>
              <Text variant="label">{t(name)}</Text>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: { backgroundColor: colors.surfaceMuted },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
