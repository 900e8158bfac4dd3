import { add, type Duration } from 'date-fns';
import { onTestFinished, vi } from 'vitest';
import type { Reply } from './client.ts';
import type { TestUser } from './server.ts';
import { put } from './sync.ts';

/** A reply in a few words, such as `204` or `403 not_permitted`. */
export async function outcome(request: Reply | Promise<Reply>): Promise<string> {
  const { status, body } = await request;
  return [status, body?.error?.code].filter(Boolean).join(' ');
}

/** The fields that a refusal names. */
export async function faultyFields(request: Reply | Promise<Reply>): Promise<string[]> {
  const { body } = await request;
  return body.error.details.map(({ field }: { field: string }) => field);
}

/** Moves on the clock of this process, and so of its server, and holds it there until the test ends. */
export function letPass(duration: Duration) {
  vi.setSystemTime(add(new Date(), duration));
  onTestFinished(() => void vi.useRealTimers());
}

export const deactivate = (manager: TestUser, { member }: TestUser) =>
  put(manager, 'members', { active: false }, { id: member.id });
