import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Scroller, Stack, Text } from '../../components';
import { FootWaves, LogoTile, Wordmark, YachtHero } from '../../components/brand';
import { usePageTitle } from '../../components/layout/usePageTitle';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { useSeascape } from '../../theme/seascape';
import { BrandPane } from './BrandPane';

export interface FrameProps {
  title: string;
  lead: string;
  /** The height of the yacht picture above a narrow layout. There is none unless given. */
  hero?: number;
  children: ReactNode;
}

/** The look of the signed-out screens: one branded column, with the picture beside it when wide. */
export function EntranceFrame({ title, lead, hero, children }: FrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide, compact } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const { skyTop } = useSeascape();
  const styles = useStyles();
  const pictured = !wide && hero !== undefined;

  usePageTitle(title);

  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.page, safeArea, pictured && { backgroundColor: skyTop }]}>
      {wide && <BrandPane />}
      <KeyboardAvoidingView behavior="padding" style={styles.side}>
        <Scroller contentContainerStyle={styles.scroll}>
          {pictured && <YachtHero height={compact ? hero : hero * 1.5} />}
          <View style={[styles.column, !pictured && styles.underBack, wide && styles.middle]}>
            {!wide && (
              <Row style={styles.brand}>
                <LogoTile size={44} />
                <Wordmark size={28} />
              </Row>
            )}
            <Stack gap="sm">
              <Text variant={wide ? 'display' : 'title'} role="heading" centered>
                {title}
              </Text>
              <Text tone="muted" centered>
                {lead}
              </Text>
            </Stack>
            {children}
          </View>
          {!wide && <FootWaves height={64} />}
          {navigation.canGoBack() && (
            <View style={[styles.back, wide && styles.wideBack]}>
              <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />
            </View>
          )}
        </Scroller>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, target }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  side: { flex: 1, backgroundColor: colors.canvas },
  scroll: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    gap: space.xl,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: space.xxl,
  },
  underBack: { paddingTop: target + space.lg },
  middle: { justifyContent: 'center', gap: space.xxxl, paddingBottom: space.huge },
  brand: { justifyContent: 'center' },
  back: { position: 'absolute', top: space.sm, left: space.sm },
  wideBack: { top: space.lg, left: space.lg },
}));
