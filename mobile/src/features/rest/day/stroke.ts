import { restCellsOf, type RestCells } from '@sternlight/domain';
import { Platform } from 'react-native';
import type { Motion } from '../../../components/motion';
import type { GridLayout } from './gridLayout';

/** The cells from where a finger came down to where it is. A tap is a stroke of one cell. */
export interface Stroke {
  from: number;
  to: number;
}

export interface StrokeHandlers {
  /** Called as the finger moves, and with null once it has lifted or the page has taken over. */
  onTrace: (stroke: Stroke | null) => void;
  onStroke: (stroke: Stroke) => void;
}

/** A stroke marks rest, unless it starts on rest: then it rubs out. */
export function painted(cells: RestCells | null, { from, to }: Stroke): boolean[] {
  const before = cells ?? restCellsOf([]);
  const [first, last] = [Math.min(from, to), Math.max(from, to)];
  return before.map((rest, cell) => (cell >= first && cell <= last ? !before[from] : rest));
}

/** How far a wet thumb may slide and still be tapping. */
const SLIP = 12;
const SLOW_TAP_MS = 2000;

/** Makes the grid's gesture at each render. It remembers a stroke from one render to the next. */
export function strokeTracker() {
  let stroke: Stroke = { from: 0, to: 0 };

  return ({ Gesture }: Motion, { cellAt }: GridLayout, { onTrace, onStroke }: StrokeHandlers) => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SLIP, SLIP])
      .onBegin((point) => (stroke = { from: cellAt(point), to: cellAt(point) }))
      .onStart(() => onTrace(stroke))
      .onUpdate((point) => {
        if (cellAt(point) !== stroke.to) onTrace((stroke = { ...stroke, to: cellAt(point) }));
      })
      .onEnd((point, lifted) => lifted && onStroke({ ...stroke, to: cellAt(point) }))
      .onFinalize(() => onTrace(null));
    // A finger that sets off up or down scrolls. A browser sees to that, which leaves the mouse free.
    if (Platform.OS === 'web') drag.activeOffsetY([-2 * SLIP, 2 * SLIP]);
    else drag.failOffsetY([-SLIP, SLIP]);

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SLIP)
      .maxDuration(SLOW_TAP_MS)
      .onEnd((point, lifted) => lifted && onStroke({ from: cellAt(point), to: cellAt(point) }));
    return Gesture.Race(drag.withTestId('rest-drag'), tap.withTestId('rest-tap'));
  };
}
