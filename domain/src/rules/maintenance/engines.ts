import type { Vessel } from '../../records/registry.ts';

/**
 * Records name an engine by its key, which is the first name it had. A key never changes hands,
 * so a row written offline before a rename, a swap or the reuse of a name still finds its engine.
 */
export type EngineNames = Pick<Vessel, 'engines' | 'formerEngines'>;

export interface Engine {
  /** What people call it now. */
  name: string;
  /** What a new task or reading stores in `engine`. */
  key: string;
  /** Every text by which a record may name it. */
  keys: string[];
  /** False once it has been taken off the vessel's list. */
  fitted: boolean;
}

/** Today's name for the engine that a task or reading names. */
export const currentEngineName = ({ formerEngines }: EngineNames, stored: string): string =>
  formerEngines.find(({ was }) => was === stored)?.now ?? stored;

function engineCalled(vessel: EngineNames, name: string): Engine {
  const former = vessel.formerEngines.filter(({ now }) => now === name).map(({ was }) => was);
  const own = currentEngineName(vessel, name) === name ? [name] : [];
  const keys = [...new Set([...former, ...own])];
  return { name, key: keys[0] ?? name, keys, fitted: vessel.engines.includes(name) };
}

export const enginesOf = (vessel: EngineNames): Engine[] =>
  vessel.engines.map((name) => engineCalled(vessel, name));

/** The engine that a task or reading names, fitted or not. */
export const engineOf = (vessel: EngineNames, stored: string): Engine =>
  engineCalled(vessel, currentEngineName(vessel, stored));

/** One line of a form's list of engines. `was` is its name when the form opened, or null if new. */
export interface EngineRow {
  was: string | null;
  name: string;
}

const SPARE_NAME_LENGTH = 190;

/**
 * A vessel's two engine fields after a form has added, renamed and removed engines. A removed engine
 * is remembered, and adding its name again brings its readings and tasks back.
 */
export function withEngines(before: EngineNames | null, rows: readonly EngineRow[]): EngineNames {
  const vessel = before ?? { engines: [], formerEngines: [] };
  const engines = rows.map(({ name }) => name.trim());
  const renamed = new Map(rows.map(({ was, name }) => [was, name.trim()]));
  const inherited = rows.flatMap(({ was, name }) => (was === null ? [] : name.trim()));
  const remembered = vessel.formerEngines.flatMap(({ was, now }) => [was, now]);
  const taken = new Set([...engines, ...vessel.engines, ...remembered]);

  function spare(name: string, count = 2): string {
    const candidate = `${name.slice(0, SPARE_NAME_LENGTH)} (${count})`;
    if (taken.has(candidate)) return spare(name, count + 1);
    taken.add(candidate);
    return candidate;
  }

  const known = new Set([...vessel.formerEngines.map(({ now }) => now), ...vessel.engines]);
  const formerEngines = [...known].flatMap((name) => {
    const { keys } = engineCalled(vessel, name);
    const now = renamed.get(name) ?? (inherited.includes(name) ? spare(name) : name);
    const isPlain = engines.includes(now) && keys.every((key) => key === now);
    return isPlain ? [] : keys.map((was) => ({ was, now }));
  });

  const keyless = enginesOf({ engines, formerEngines }).filter(({ keys }) => keys.length === 0);
  const freshKeys = keyless.map(({ name }) => ({ was: spare(name), now: name }));
  return { engines, formerEngines: [...formerEngines, ...freshKeys] };
}

/** Whether the vessel has, or once had, an engine that a record may name so. */
export const knowsEngine = ({ engines, formerEngines }: EngineNames, stored: string): boolean =>
  engines.includes(stored) || formerEngines.some(({ was, now }) => [was, now].includes(stored));
