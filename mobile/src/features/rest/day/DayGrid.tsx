import type { RestDay } from '@sternlight/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMotion } from '../../../components/motion';
import { useWidth } from '../../../hooks/useWidth';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { inOneLine } from '../../../utils/inOneLine';
import { describeHours } from '../words';
import { GridDrawing } from './GridDrawing';
import { gridLayout, LEAST_PER_ROW } from './gridLayout';
import { strokeTracker, type StrokeHandlers } from './stroke';

interface Props extends StrokeHandlers {
  day: RestDay;
  editable: boolean;
}

/** A day's 48 half-hours, to tap or drag across. */
export function DayGrid({ day, editable, ...handlers }: Props) {
  const { t } = useTranslation('rest');
  const { space, target } = useTheme();
  const window = useWindowDimensions();
  const styles = useStyles();
  const motion = useMotion();
  const [gestureOf] = useState(strokeTracker);
  const { width, measured } = useWidth();
  const layout = useMemo(() => gridLayout(width, target), [width, target]);

  // On a small phone the grid borrows from the screen's margins to keep its cells a thumb wide.
  const lacking = (LEAST_PER_ROW * target - window.width) / 2 + space.lg;
  const marginHorizontal = -Math.min(Math.max(lacking, 0), space.md);

  const picture = (
    <View
      accessible
      role="img"
      aria-label={inOneLine(t('day.grid'), describeHours(day))}
      aria-busy={editable && !motion}
      collapsable={false}
      style={[styles.picture, editable && styles.editable, { height: layout.height }]}
    >
      {width > 0 && <GridDrawing day={day} layout={layout} />}
    </View>
  );
  return (
    <View style={{ marginHorizontal }} {...measured}>
      {editable && motion ? (
        <motion.GestureDetector gesture={gestureOf(motion, layout, handlers)} touchAction="pan-y">
          {picture}
        </motion.GestureDetector>
      ) : (
        picture
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  // A bar that a stroke rubs out must not take the touch with it.
  picture: { pointerEvents: 'box-only', userSelect: 'none' },
  editable: { cursor: 'pointer' },
}));
