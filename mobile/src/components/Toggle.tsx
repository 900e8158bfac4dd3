import { View } from 'react-native';
import { makeStyles } from '../theme';

/** The picture of a switch. The row around it is the control, so the whole row can be tapped. */
export function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.fill },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
