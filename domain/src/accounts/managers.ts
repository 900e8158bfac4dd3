import type { Problem } from '../records/problem.ts';
import type { Member } from '../records/registry.ts';

type Standing = Pick<Member, 'id' | 'role' | 'active'>;

const manages = ({ role, active }: Standing) => role === 'fleet_manager' && active;

/** Objects to a change that would leave the organisation with no active fleet manager. */
export function lastManagerProblem(
  before: Standing,
  change: Partial<Standing>,
  colleagues: () => readonly Standing[],
): Problem | undefined {
  if (!manages(before) || manages({ ...before, ...change })) return undefined;
  if (colleagues().some((other) => other.id !== before.id && manages(other))) return undefined;
  return { field: 'role', message: 'Make someone else a fleet manager first.' };
}
