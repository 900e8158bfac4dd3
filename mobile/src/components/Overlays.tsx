import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { useMotion } from './motion';
import { useQuestions } from './questions';
import { QuestionSheet } from './QuestionSheet';

/** A toast must not cover Back, or the action that a person wants next. */
const UNDER_TITLE_BAR = 76;

const ICONS = {
  success: <Icon name="checkmark-circle" tone="green" />,
  error: <Icon name="alert-circle" tone="red" />,
  info: <Icon name="information-circle" tone="accent" />,
};

/** The toasts' own layer on iOS is modal, and would keep VoiceOver from all else. */
const ToastLayer = ({ children }: { children: ReactNode }) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
    {children}
  </FullWindowOverlay>
);

/** Draws what `confirm`, `ask` and `notify` raise. Mount it once, after the navigator. */
export function Overlays() {
  const { dark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motion = useMotion();
  const question = useQuestions(({ waiting }) => waiting[0]);
  return (
    <>
      {question && <QuestionSheet key={question.id} question={question} />}
      {motion && (
        <motion.Toaster
          offset={insets.top + UNDER_TITLE_BAR}
          positionerStyle={styles.holder}
          theme={dark ? 'dark' : 'light'}
          ToasterOverlayWrapper={Platform.OS === 'ios' ? ToastLayer : undefined}
          icons={ICONS}
          animation={{ enter: motion.FadeIn, exit: motion.FadeOut }}
          visibleToasts={2}
          toastOptions={{
            style: styles.toast,
            titleStyle: styles.title,
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, type, radius, shadow }) => ({
  holder: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  toast: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: shadow.lg,
  },
  title: { ...type.label, fontWeight: 'normal', color: colors.ink },
}));
