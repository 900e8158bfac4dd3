import { Toaster } from 'sonner-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { useQuestions } from './questions';
import { QuestionSheet } from './QuestionSheet';

const ICONS = {
  success: <Icon name="checkmark-circle" tone="green" />,
  error: <Icon name="alert-circle" tone="red" />,
  info: <Icon name="information-circle" tone="accent" />,
};

/** Draws what `confirm`, `ask` and `notify` raise. Mount it once, after the navigator. */
export function Overlays() {
  const { dark } = useTheme();
  const styles = useStyles();
  const question = useQuestions(({ waiting }) => waiting[0]);
  return (
    <>
      {question && <QuestionSheet key={question.id} question={question} />}
      <Toaster
        theme={dark ? 'dark' : 'light'}
        icons={ICONS}
        visibleToasts={2}
        duration={3000}
        toastOptions={{
          toastContainerStyle: styles.holder,
          style: styles.toast,
          titleStyle: styles.title,
        }}
      />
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
