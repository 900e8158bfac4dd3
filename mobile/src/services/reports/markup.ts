import type { Drawing, Shape } from './model';
import { INK, RULE_WIDTH, TEXT_STYLES } from './paper';

/** Makes text safe both between tags and inside a quoted attribute. */
export const escapeMarkup = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const pathOf = ({ path, fill = 'none', stroke = 'none', strokeWidth = RULE_WIDTH }: Shape) =>
  `<path d="${escapeMarkup(path)}" fill="${escapeMarkup(fill)}" stroke="${escapeMarkup(stroke)}" stroke-width="${strokeWidth}"/>`;

export function svgOf({ width, height, shapes, labels = [] }: Drawing): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">`,
    ...shapes.filter(({ path }) => path).map(pathOf),
    ...labels.map(
      ({ text, x, y }) =>
        `<text x="${x}" y="${y}" font-size="${TEXT_STYLES.label.size}" font-weight="bold" text-anchor="middle" fill="${INK.dark}">${escapeMarkup(text)}</text>`,
    ),
    '</svg>',
  ].join('');
}
