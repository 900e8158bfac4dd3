import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useLayout } from '../hooks/useLayout';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';
import { confirmDiscard, UnsavedListener } from './form/unsaved';
import { IconButton } from './IconButton';
import { Scroller } from './layout/Scroller';
import { Text } from './Text';

const RISE = 48;
/** Taps outside are ignored this long, or a double tap would open the sheet and close it again. */
const ENTRANCE_MS = 300;

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Turn it off for content that scrolls itself. The sheet then takes a fixed height. */
  scroll?: boolean;
  /** Ignores taps outside it. */
  firm?: boolean;
  /** Asks before it closes. A `Form` inside sees to that by itself. */
  unsaved?: boolean;
  /** Makes the dialog of a larger screen 640 px wide in place of 480. */
  broad?: boolean;
}

/** iOS presents one modal at a time, so a sheet there could not lead to a question or a picker. */
function Layer({ title, onClose, children }: Pick<Props, 'title' | 'onClose' | 'children'>) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function OpenSheet(props: Props) {
  const { title, children, footer, scroll = true, firm, broad } = props;
  const { t } = useTranslation();
  const { compact } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [rise] = useState(() => new Animated.Value(RISE));
  const arrived = useRef(false);
  const [formUnsaved, setFormUnsaved] = useState(false);

  const onClose = () => {
    if (!props.unsaved && !formUnsaved) return props.onClose();
    void confirmDiscard().then((discard) => discard && props.onClose());
  };

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const entrance = Animated.timing(rise, {
      toValue: 0,
      duration: ENTRANCE_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver,
    });
    entrance.start(() => (arrived.current = true));
    return () => entrance.stop();
  }, [rise]);

  return (
    <Layer title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          compact ? styles.low : styles.middle,
          { paddingTop: insets.top },
        ]}
      >
        <View
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onStartShouldSetResponder={() => !firm && arrived.current}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.panel,
            { transform: [{ translateY: rise }] },
            compact
              ? { paddingBottom: insets.bottom }
              : [styles.dialog, { marginBottom: insets.bottom }],
            !compact && broad && styles.broad,
            !scroll && styles.tall,
          ]}
        >
          <View style={styles.head}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
          </View>
          <UnsavedListener value={setFormUnsaved}>
            {scroll ? (
              <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
            ) : (
              <View style={[styles.body, styles.fill]}>{children}</View>
            )}
          </UnsavedListener>
          {!!footer && <View style={styles.body}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** Rises from the bottom of a phone, and stands in the middle of anything larger. */
export function Sheet(props: Props) {
  return props.open ? <OpenSheet {...props} /> : null;
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  low: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', alignItems: 'center' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    maxHeight: '92%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: shadow.lg,
  },
  dialog: { width: 480, borderRadius: radius.xl, borderWidth: 1, borderColor: colors.line },
  broad: { width: 640 },
  tall: { height: 600 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingLeft: space.xl,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.xl, paddingTop: space.xs },
  fill: { flex: 1, paddingBottom: space.sm },
}));
