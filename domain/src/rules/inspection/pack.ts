import * as z from 'zod';
import * as field from '../../records/fields.ts';
import { plusMonths, type CalendarDate } from '../calendar.ts';

/** In the order they are bound. */
export const PACK_PARTS = [
  'vesselCertificates',
  'crewCertificates',
  'safety',
  'maintenance',
  'drills',
  'risk',
  'rest',
  'log',
] as const;
export type PackPart = (typeof PACK_PARTS)[number];

/** A pack is laid out in a phone's memory, and a year of one is hundreds of pages. */
export const MOST_PACK_MONTHS = 12;

/** What a pack is to hold. */
export const packOrder = (today: CalendarDate) =>
  z
    .object({
      from: field.date,
      to: field.date.refine((date) => date <= today, 'The period cannot end after today.'),
      parts: z.array(field.choice(PACK_PARTS)).min(1, 'Choose at least one section.'),
    })
    .superRefine(({ from, to }, context) => {
      if (context.issues.some(({ path }) => path?.[0] !== 'parts')) return;
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', path: ['from'], message });
      if (from > to) refuse('The period cannot start after it ends.');
      else if (from < plusMonths(to, -MOST_PACK_MONTHS)) {
        refuse(`A pack covers ${MOST_PACK_MONTHS} months at most.`);
      }
    });

export type PackOrder = z.output<ReturnType<typeof packOrder>>;
