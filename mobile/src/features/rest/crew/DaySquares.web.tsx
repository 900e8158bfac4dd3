import type { RestDay } from '@sternlight/domain';
import { glyphOf, ICON_FONT } from '../../../components/Icon';
import { useTheme } from '../../../theme';
import { ICON_SIZE, useSquares } from './useSquares';

const GRID = { display: 'grid', gap: 2, textAlign: 'center' } as const;
const GLYPH = { font: `${ICON_SIZE}px ${ICON_FONT}` };

/** A screen holds hundreds, and a browser draws plain elements sooner than views and texts. */
export function DaySquares({ days }: { days: readonly RestDay[] }) {
  const { across, squares } = useSquares(days);
  const { fontSize, lineHeight, fontFamily } = useTheme().type.badge;
  const font = `${fontSize}px/${lineHeight}px ${fontFamily}`;
  return (
    <div
      style={{ ...GRID, font, gridTemplateColumns: `repeat(${across}, minmax(0, 1fr))` }}
      aria-hidden
    >
      {squares.map(({ icon, color, box }, index) => (
        <div key={index} style={{ ...box, color }}>
          {index + 1}
          {icon && <div style={GLYPH}>{glyphOf(icon)}</div>}
        </div>
      ))}
    </div>
  );
}
