import { field } from '@sternlight/domain';
import * as z from 'zod';

/** The device's clock, in minutes east of Greenwich. */
export const deviceOffset = (): number => 0 - new Date().getTimezoneOffset();

/** The 12:00 entry may be written up a few minutes before the hour. */
const LEEWAY_MS = 10 * 60_000;

/** For the form of a record whose `at` says when something took place. */
export const hasHappened = z.object({
  at: field.instant.refine(
    (at) => Date.parse(at) <= Date.now() + LEEWAY_MS,
    'This cannot be dated in the future.',
  ),
});
