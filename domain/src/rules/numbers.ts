const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
/** 1,230 is 1230 to some and 1.23 to others, and so is 1.230. */
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

interface DecimalOptions {
  /** The field's values stay under 1000, so three digits after the mark can only be decimals. */
  small?: boolean;
}

/**
 * Reads a number as people type it, with a decimal point or comma. Gives null for an empty text,
 * and NaN for one that is no number or could be two different ones.
 */
export function parseDecimal(typed: string, { small = false }: DecimalOptions = {}): number | null {
  const text = typed.trim().replace(/(?<=\d)\s(?=\d{3}\b)/g, '');
  if (text === '') return null;
  if (!DECIMAL.test(text) || (!small && THOUSANDS_OR_DECIMALS.test(text))) return NaN;
  return Number(text.replace(',', '.'));
}
