import type { Guards } from '../guard.ts';
import { fleetGuards } from './fleet.ts';

export const guards: Guards = { ...fleetGuards };
