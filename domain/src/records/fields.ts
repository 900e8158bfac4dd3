import { NIL } from 'uuid';
import * as z from 'zod';

/** The building blocks of every schema. Their messages are shown beside a field, as written. */

export const TEXT_LIMITS = { line: 200, paragraph: 10_000 } as const;

const blankOr = (otherwise: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined || input === null || input === '' ? 'This is required.' : otherwise,
});

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const isStorable = (value: string) => !value.includes('\0') && !/\p{Cs}/u.test(value);

export const text = (limit: number) =>
  z
    .string(blankOr('Enter text.'))
    .trim()
    .max(limit, `Use at most ${limit} characters.`)
    .refine(isStorable, 'Remove the unreadable characters.');

/** One line that must be filled in. */
export const label = text(TEXT_LIMITS.line).min(1, 'This is required.');
/** One line that may stay empty. */
export const line = text(TEXT_LIMITS.line).default('');
/** Free text that may stay empty. */
export const paragraph = text(TEXT_LIMITS.paragraph).default('');

/** Lower case only, as PostgreSQL hands a UUID back: one record must never have two spellings. */
export const id = z.guid(blankOr('This is not a valid id.')).lowercase('Write ids in lower case.');

/** Who made a record. Whatever is given, the signed-in member's id takes its place. */
export const author = id.default(NIL);

const inCentury = (value: string) => value >= '1900' && value < '2200';

/** A calendar date, `YYYY-MM-DD`, which never passes through a time zone. */
export const date = z.iso.date(blankOr('Enter a valid date.')).refine(inCentury, 'Check the year.');

const IN_UTC = /^.{19}\.\d{3}Z$/;

/** A moment in time. Any offset is accepted; it is kept in UTC, so instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, ...blankOr('Enter a valid date and time.') })
  .refine(inCentury, 'Check the year.')
  .transform((value) => (IN_UTC.test(value) ? value : new Date(value).toISOString()));

export const number = (min: number, max: number) =>
  z
    .number(blankOr('Enter a number.'))
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter ${max} or less.`);

export const whole = (min: number, max: number) => number(min, max).int('Enter a whole number.');

export const choice = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values, blankOr(`Choose one of: ${values.join(', ')}.`));

export const flag = (initially = false) => z.boolean('Choose yes or no.').default(initially);

export const list = <Item extends z.ZodType>(item: Item, limit: number) =>
  z.array(item, blankOr('Give a list.')).max(limit, `Use at most ${limit} entries.`);

/** A value that may be left out. It is then stored as null. */
export const optional = <Value extends z.ZodType>(value: Value) => value.nullable().default(null);
