/** The seven digits of an IMO number, without the "IMO" that people write before them. */
export const bareImo = (typed: string): string => typed.replace(/^imo|\s/gi, '');

/** The seventh digit is the last of the sum of the first six, weighted 7 down to 2. */
export function isValidImo(digits: string): boolean {
  if (!/^\d{7}$/.test(digits)) return false;
  const sum = [7, 6, 5, 4, 3, 2].reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return sum % 10 === Number(digits[6]);
}
