import { calendarDateOf, field } from '@sternlight/domain';

const AHEAD = 'This cannot be dated in the future.';

/** By the device's clock, at the moment of saving. */
export const pastDate = field.date.refine((date) => date <= calendarDateOf(new Date()), AHEAD);
export const pastInstant = field.instant.refine((at) => Date.parse(at) <= Date.now(), AHEAD);
