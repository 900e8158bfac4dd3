import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components';
import { LogoTile, Wordmark, YachtHero } from '../../components/brand';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { useSeascape } from '../../theme/seascape';

const PROMISES = [
  { key: 'offline', icon: 'cloud-offline-outline' },
  { key: 'due', icon: 'notifications-outline' },
  { key: 'inspection', icon: 'shield-checkmark-outline' },
] as const;

/** What the app is for, in three lines. */
function Promises() {
  const { t } = useTranslation('accounts');
  return (
    <Stack>
      {PROMISES.map(({ key, icon }) => (
        <Row key={key}>
          <Icon name={icon} tone="accent" />
          <Stack grow>
            <Text tone="muted">{t(`brand.${key}`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

/** The picture and the pitch that stand beside the sign-in forms on a wide screen. */
export function BrandPane() {
  const { t } = useTranslation('accounts');
  const { skyTop } = useSeascape();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View style={[styles.pane, { backgroundColor: skyTop }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row>
          <LogoTile size={44} />
          <Wordmark size={26} />
        </Row>
        <Stack gap="xl" style={styles.pitch}>
          <Text variant="display">{t('brand.headline')}</Text>
          <Promises />
        </Stack>
      </ScrollView>
      <YachtHero height={Math.min(height * 0.44, width * 0.3)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  pane: {
    flex: 1,
    margin: space.lg,
    marginRight: 0,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
  },
  content: { flexGrow: 1, gap: space.xl, padding: space.huge, paddingBottom: 0 },
  pitch: { flexGrow: 1, justifyContent: 'center', maxWidth: 460 },
}));
