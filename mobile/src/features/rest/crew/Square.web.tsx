import { glyphOf, ICON_FONT } from '../../../components/Icon';
import { useTheme } from '../../../theme';
import { ICON_SIZE, useSquareLook, type SquareProps } from './squareLook';

const CENTRED = { boxSizing: 'border-box', textAlign: 'center' } as const;
const GLYPH = { font: `${ICON_SIZE}px ${ICON_FONT}` };

/** A screen holds hundreds, and a browser draws plain elements sooner than views and texts. */
export function Square(props: SquareProps) {
  const { icon, color, box } = useSquareLook(props);
  const { fontSize, lineHeight, fontFamily } = useTheme().type.badge;
  return (
    <div style={{ ...box, ...CENTRED, color, font: `${fontSize}px/${lineHeight}px ${fontFamily}` }}>
      {props.number}
      {icon && <div style={GLYPH}>{glyphOf(icon)}</div>}
    </div>
  );
}
