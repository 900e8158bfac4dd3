import type { CanvasElement, Content, ContentText } from 'pdfmake/interfaces';
import { svgOf } from '../markup';
import type { Drawing, Shape } from '../model';
import { INK, RULE_WIDTH, TEXT_STYLES } from '../paper';
import type { PlacedCell, StyledPhrase } from '../table';
import { runsOf, startsInArabic } from './scripts';

export function phrase(
  { text, style, oneLine = false }: StyledPhrase,
  width: number,
  cell?: PlacedCell,
): ContentText {
  const { size, bold, muted } = TEXT_STYLES[style];
  const ink = muted ? INK.dark : INK.black;
  return {
    text: runsOf(text, oneLine ? Infinity : width, style),
    fontSize: size,
    bold: bold || cell?.bold,
    color: cell?.flagged ? INK.paper : ink,
    alignment: style === 'body' && startsInArabic(text) ? 'right' : cell?.align,
    decoration: cell?.struck ? 'lineThrough' : undefined,
    noWrap: oneLine,
  };
}

/** pdfmake draws paths on a canvas, though its type package does not list them yet. */
const pathOf = ({ path, fill, stroke, strokeWidth = RULE_WIDTH }: Shape) =>
  ({
    type: 'path',
    d: path,
    color: fill,
    lineColor: stroke,
    lineWidth: strokeWidth,
    lineCap: 'round',
    lineJoin: 'round',
  }) as unknown as CanvasElement;

/** Only labels need SVG, which takes pdfmake several times as long as a canvas. */
export function drawing(given: Drawing): Content {
  const { width, height, shapes, labels } = given;
  if (labels) return { svg: svgOf(given), width, height };
  const frame: CanvasElement = { type: 'rect', x: 0, y: 0, w: width, h: height, strokeOpacity: 0 };
  return { canvas: [frame, ...shapes.filter(({ path }) => path).map(pathOf)] };
}
