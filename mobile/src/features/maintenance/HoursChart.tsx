import { formatDate, hoursRun, metersOf, type EngineHoursReading } from '@sternlight/domain';
import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { Text } from '../../components';
import { useWidth } from '../../hooks/useWidth';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { formatHours, wallClock } from '../../utils/format';

const HEIGHT = 150;
const MARGIN = 8;
const LABEL_WIDTH = 44;
const MOST_POINTS = 300;

/** Round gridline values that take in all the readings. */
function gridOf(values: number[]) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const rough = Math.max(1, (high - low) / 3);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const bottom = Math.floor(low / step) * step;
  const steps = Math.max(1, Math.ceil((high - bottom) / step));
  const lines = Array.from({ length: steps + 1 }, (_, index) => bottom + index * step);
  return { bottom, span: steps * step, lines };
}

/** One line for each meter, thinned to as many points as a screen can show. */
function linesOf(readings: EngineHoursReading[]) {
  const starts = metersOf(readings).map(({ first }) => readings.indexOf(first));
  const stride = Math.ceil(readings.length / MOST_POINTS);
  return starts.map((start, index) =>
    readings
      .slice(start, starts[index + 1])
      .filter((_, place, all) => place % stride === 0 || place === all.length - 1),
  );
}

/** How an engine's meter has risen. It takes readings newest first, and needs two to draw. */
export function HoursChart({ readings }: { readings: readonly EngineHoursReading[] }) {
  const { t } = useTranslation('maintenance');
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  const { width, measured } = useWidth();
  const chart = useMemo(() => {
    const counted = readings.filter(({ deleted }) => !deleted).reverse();
    const [first, last] = [counted[0], counted.at(-1)];
    if (!first || !last || first.at === last.at) return undefined;
    const grid = gridOf(counted.map(({ hours }) => hours));
    return { first, last, grid, lines: linesOf(counted), run: hoursRun(counted) };
  }, [readings]);
  if (!chart) return null;

  const { first, last, grid, lines } = chart;
  const [start, end] = [Date.parse(first.at), Date.parse(last.at)];
  const x = (at: string) =>
    LABEL_WIDTH + ((Date.parse(at) - start) / (end - start)) * (width - LABEL_WIDTH - MARGIN);
  const y = (hours: number) =>
    MARGIN + (1 - (hours - grid.bottom) / grid.span) * (HEIGHT - 2 * MARGIN);
  const dayOf = ({ at }: EngineHoursReading) => formatDate(wallClock(at).date);
  const words = { from: dayOf(first), to: dayOf(last), hours: formatHours(chart.run) };

  return (
    <View accessible role="img" aria-label={t('engine.chart', words)} {...measured}>
      <Svg width="100%" height={HEIGHT}>
        {grid.lines.map((hours) => (
          <Fragment key={hours}>
            <Line x1={LABEL_WIDTH} x2="100%" y1={y(hours)} y2={y(hours)} stroke={colors.line} />
            <SvgText
              x={0}
              y={y(hours) + 4}
              fill={colors.inkMuted}
              fontFamily={fonts.regular}
              fontSize={11}
            >
              {hours}
            </SvgText>
          </Fragment>
        ))}
        {width > 0 &&
          lines.map((line) => {
            const [head = first, tip = last] = [line[0], line.at(-1)];
            const path = `M${line.map(({ at, hours }) => `${x(at)} ${y(hours)}`).join('L')}`;
            return (
              <Fragment key={head.id}>
                <Path
                  d={`${path}V${y(grid.bottom)}H${x(head.at)}Z`}
                  fill={colors.accent}
                  opacity={0.1}
                />
                <Path
                  d={path}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
                <Circle cx={x(tip.at)} cy={y(tip.hours)} r={4} fill={colors.accent} />
              </Fragment>
            );
          })}
      </Svg>
      <View style={styles.axis}>
        <Text variant="caption" tone="muted">
          {words.from}
        </Text>
        <Text variant="badge" tone="accent">
          {t('engine.run', words)}
        </Text>
        <Text variant="caption" tone="muted">
          {words.to}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingLeft: LABEL_WIDTH,
  },
}));
