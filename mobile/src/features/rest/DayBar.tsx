import { CELLS_PER_DAY, restPeriodsOf, type RestCells } from '@sternlight/domain';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { makeStyles, useTheme, type Tone } from '../../theme';

const QUARTERS = [1, 2, 3].map((part) => `M${(part * CELLS_PER_DAY) / 4} 0v1`).join('');

interface Props {
  cells: RestCells | null;
  tone?: Tone;
  /** For leave and plans. */
  pale?: boolean;
}

/** A day's rest on one line, from midnight to midnight. */
export function DayBar({ cells, tone = 'accent', pale }: Props) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const rest = restPeriodsOf(cells ?? []).map(({ start, end }) => `M${start} 0H${end}v1H${start}Z`);
  return (
    <View style={styles.track} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CELLS_PER_DAY} 1`} preserveAspectRatio="none">
        <Path d={QUARTERS} stroke={colors.lineStrong} strokeWidth={0.12} />
        {rest.length > 0 && (
          <Path d={rest.join('')} fill={tones[tone].fill} opacity={pale ? 0.4 : 1} />
        )}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  track: { height: 14, overflow: 'hidden', borderRadius: 5, backgroundColor: tones.neutral.tint },
}));
