import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';

interface Props {
  /** From 0 to 1. More than 1 fills the bar. */
  value: number;
  /** Its name for screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'accent' }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
}));
