import {
  CELLS_PER_DAY,
  CELLS_PER_HOUR,
  restPeriodsOf,
  timeOfCell,
  type RestDay,
} from '@sternlight/domain';
import { memo } from 'react';
import { Path, Rect, Svg, Text } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { ROW_HEIGHT, type GridLayout } from './gridLayout';

const CELLS = Array.from({ length: CELLS_PER_DAY }, (_, cell) => cell);
const OUTLINE = 1.5;

const onTheHour = (cell: number) => cell % CELLS_PER_HOUR === 0;

/** A stroke redraws only the labels that it crosses. */
const CellLabel = memo(function CellLabel(props: {
  cell: number;
  layout: GridLayout;
  ink: string;
}) {
  const { cell, layout, ink } = props;
  const { type } = useTheme();
  const { x, y } = layout.cornerOf(cell);
  const { fontFamily, fontSize } = onTheHour(cell) ? type.strong : type.caption;
  const time = timeOfCell(cell);
  return (
    <Text
      x={x + layout.cellWidth / 2}
      y={y + ROW_HEIGHT / 2 + 5.5}
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={ink}
    >
      {onTheHour(cell) ? time.slice(0, 2) : time.slice(2)}
    </Text>
  );
});

/** Rest that counts is a solid bar. A short break is hollow, and a plan is dashed as well. */
export function GridDrawing({ day, layout }: { day: RestDay; layout: GridLayout }) {
  const { colors, tones, radius } = useTheme();
  const plan = day.state === 'planned';
  const tone = tones[day.compliant ? 'accent' : plan ? 'amber' : 'red'];
  const isHollow = (cell: number) => plan || !!day.verdict?.shortBreaks.includes(cell);

  const inkOf = (cell: number) => {
    if (day.restCells?.[cell]) return isHollow(cell) ? tone.ink : colors.canvas;
    return onTheHour(cell) ? colors.ink : colors.inkMuted;
  };
  const ruling = CELLS.filter(onTheHour)
    .map(layout.cornerOf)
    .map(({ x, y }) => (x > 0 ? `M${x} ${y}v${ROW_HEIGHT}` : ''));

  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.boxesOf({ start: 0, end: CELLS_PER_DAY }).map(({ start, ...box }) => (
        <Rect key={start} {...box} height={ROW_HEIGHT} rx={radius.md} fill={tones.neutral.tint} />
      ))}
      <Path d={ruling.join('')} stroke={colors.canvas} strokeWidth={2} />
      {restPeriodsOf(day.restCells ?? [])
        .flatMap(layout.boxesOf)
        .map(({ start, x, y, width }) => (
          <Rect
            key={start}
            x={x + OUTLINE / 2}
            y={y + OUTLINE / 2}
            width={width - OUTLINE}
            height={ROW_HEIGHT - OUTLINE}
            rx={radius.md - OUTLINE / 2}
            fill={isHollow(start) ? tone.tint : tone.fill}
            stroke={tone.fill}
            strokeWidth={OUTLINE}
            strokeDasharray={plan ? '5 4' : undefined}
          />
        ))}
      {CELLS.map((cell) => (
        <CellLabel key={cell} cell={cell} layout={layout} ink={inkOf(cell)} />
      ))}
    </Svg>
  );
}
