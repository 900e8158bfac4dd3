import type { RestDay } from '@sternlight/domain';
import { glyphOf, ICON_FONT } from '../../../components/Icon';
import { useTheme } from '../../../theme';
import { useSquares } from './useSquares';

const GRID = { display: 'grid', gap: 2, textAlign: 'center', whiteSpace: 'pre' } as const;

/** A screen holds hundreds, so each is one plain element. The icon font has no digits of its own. */
export function DaySquares({ days }: { days: readonly RestDay[] }) {
  const { across, squares } = useSquares(days);
  const { fontSize, lineHeight, fontFamily } = useTheme().type.badge;
  const font = `${fontSize}px/${lineHeight}px ${ICON_FONT}, ${fontFamily}`;
  return (
    <div
      style={{ ...GRID, font, gridTemplateColumns: `repeat(${across}, minmax(0, 1fr))` }}
      aria-hidden
    >
      {squares.map(({ icon, color, box }, index) => (
        <div key={index} style={{ ...box, color }}>
          {icon ? `${index + 1}\n${glyphOf(icon)}` : index + 1}
        </div>
      ))}
    </div>
  );
}
