import type { RestDay } from '@sternlight/domain';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { useSquares } from './useSquares';

/** Each day of a crew member's month, as its number over its status. */
export function DaySquares({ days }: { days: readonly RestDay[] }) {
  const styles = useStyles();
  const { across, squares } = useSquares(days);
  const width = `${Math.floor(10_000 / across) / 100}%` as const;
  return (
    <View style={styles.squares} aria-hidden>
      {squares.map(({ icon, color, box }, index) => (
        <View key={index} style={[styles.square, box, { width }]}>
          <Text variant="badge" allowFontScaling={false} style={{ color }}>
            {index + 1}
          </Text>
          {icon && <Icon name={icon} size={12} color={color} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
  square: { alignItems: 'center', borderWidth: 1, borderColor: colors.surface },
}));
