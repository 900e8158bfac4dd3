import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, Platform, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';
import { present, type Maybe } from '../action';
import { InButtonRow } from '../Button';
import { Scroller } from './Scroller';
import { TitleBar, type ScreenAction } from './TitleBar';
import { Unhurried } from './Unhurried';
import { useColumn } from './useColumn';
import { usePageTitle } from './usePageTitle';
import { useRefresh } from './useRefresh';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Most used first. Those that do not fit go into a menu. */
  actions?: readonly Maybe<ScreenAction>[];
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Keeps to a column that suits reading and forms. */
  narrow?: boolean;
  /** Turn it off for content that scrolls itself. It then fills the screen, unpadded. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** `canGoBack` would also say yes on the first screen of a tab, for the tab before it. */
function useIsStacked(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ type, routes }) => type === 'stack' && routes[0]?.key !== key);
}

/** The frame of every screen: safe areas, title bar, scrolling column, and room for the keyboard. */
export function Screen({ title, subtitle, actions = [], footer, narrow, ...props }: ScreenProps) {
  const { scroll = true, scrollRef, onRefresh, children } = props;
  const navigation = useNavigation();
  const stacked = useIsStacked();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const column = useColumn(narrow);
  const refreshControl = useRefresh(onRefresh);
  const styles = useStyles();

  usePageTitle(title);

  // On a desk, the foot of the window can be a long way from the last field.
  const footerFollows = wide && !!footer;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: inTabs && wide ? 0 : insets.left,
    paddingBottom: inTabs && !wide ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, wide && styles.wideScreen, safeArea]}>
      <Unhurried>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <TitleBar
            title={title}
            subtitle={subtitle}
            actions={present(actions)}
            narrow={narrow}
            onBack={stacked ? () => navigation.goBack() : undefined}
          />
          {scroll ? (
            <Scroller
              ref={scrollRef}
              // A page with nothing to press must still scroll by keyboard.
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              refreshControl={refreshControl}
              style={footerFollows && styles.snug}
              contentContainerStyle={[column, styles.content, footerFollows && styles.snugContent]}
            >
              {children}
            </Scroller>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {!!footer && (
            <View style={wide ? column : styles.footer}>
              <View style={[styles.buttons, wide ? styles.wideButtons : column]}>
                <InButtonRow value={wide}>{footer}</InButtonRow>
              </View>
            </View>
          )}
        </KeyboardAvoidingView>
      </Unhurried>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  wideScreen: { backgroundColor: colors.canvasWide },
  fill: { flex: 1 },
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxxl },
  snug: { flexGrow: 0 },
  snugContent: { paddingBottom: space.lg },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.canvas },
  buttons: { gap: space.sm, paddingVertical: space.md },
  wideButtons: {
    borderTopWidth: 1,
    borderColor: colors.line,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.md,
  },
}));
