import { v5 as uuidFrom } from 'uuid';
import * as z from 'zod';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';

/** How many days before an expiry a member can be reminded of it. */
export const LEAD_TIMES = [180, 90, 60, 30, 14, 7, 0] as const;
export type LeadTime = (typeof LEAD_TIMES)[number];

const leadTime = z.literal(LEAD_TIMES, `Choose among: ${LEAD_TIMES.join(', ')}.`);

export const reminderSettingsId = (memberId: string): string => uuidFrom('reminders', memberId);

/** One for each member, so that their devices and their mail agree. */
const reminderSettings = defineKind({
  access: 'private',
  fields: {
    memberId: field.id,
    leadDays: field.list(leadTime, LEAD_TIMES.length).default([90, 30, 7, 0]),
    digest: field.flag(true),
  },
  removable: false,
  derivedId: ({ memberId }) => reminderSettingsId(memberId),
});

export const remindersKinds = { reminderSettings };
