import { setTimeout as sleep } from 'node:timers/promises';
import {
  calendarDateOf,
  creating,
  groupBy,
  type CalendarDate,
  type Change,
  type Edit,
  type IssuedInvite,
  type Level,
  type Role,
  type Session,
  type SessionMember,
} from '@sternlight/domain';
import { publicApi } from '../../mobile/src/api/client.ts';
import { connectAs } from '../device.ts';
import {
  BERTHS,
  cycle,
  HULLS,
  nameAt,
  ORGANISATION,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
} from './cast.ts';
import { diceFor, type Dice } from './dice.ts';

export interface FleetPlan {
  seed: number;
  vessels: number;
  /** People aboard each vessel: three or more. */
  crew: number;
  /** How far back its records go. */
  days: number;
  /** In place of example.com, for a server that holds more than one fleet. */
  mailDomain?: string;
}

export type SamplePerson = SessionMember & ReturnType<typeof connectAs> & { email: string };

export interface SampleVessel {
  id: string;
  name: string;
  engines: string[];
  /** The worst colour that its records should earn. */
  condition: Level;
  master: SamplePerson;
  engineer: SamplePerson;
  /** Everyone aboard, those two among them. */
  crew: SamplePerson[];
}

/** A fleet with its people, and the means to write records in their names. */
export interface Yard extends Dice {
  today: CalendarDate;
  days: number;
  manager: SamplePerson;
  dpa: SamplePerson;
  vessels: SampleVessel[];
  /** Queues one operation, done at the instant `at`. */
  act: (person: SamplePerson, edits: Edit[], at?: string) => void;
  /** Pushes what is queued, person by person. Call it before one person builds on another's work. */
  flush: () => Promise<void>;
  /** What an engine's meter showed at an instant, so that all records agree on it. */
  hoursAt: (vessel: SampleVessel, engine: string, at: string) => number;
}

export type Seeder = (yard: Yard) => Promise<void> | void;

const BATCH = 1000;
/** The server lets no more people than this join from one address. */
const HIRES_A_MINUTE = 300;
const DAY_MS = 86_400_000;

async function pushAll(person: SamplePerson, operations: Change[][]) {
  let changes: Change[] = [];
  for (const [index, operation] of operations.entries()) {
    changes.push(...operation);
    if (changes.length < BATCH && index < operations.length - 1) continue;
    const { results } = await person.transport.push({ changes });
    const held = results.find(({ outcome }) => outcome === 'held');
    const culprit = changes.find(({ opId }) => opId === held?.opId);
    if (held) throw new Error(`A sample record was held: ${JSON.stringify([held, culprit])}`);
    changes = [];
  }
}

/** Needs a server without mail, which hands invite codes back to the manager. */
export async function openYard(baseURL: string, plan: FleetPlan): Promise<Yard> {
  const dice = diceFor(plan.seed);
  const server = publicApi({ baseURL, proxy: false });
  const queue: { person: SamplePerson; changes: Change[] }[] = [];
  const roles: Role[] = [];

  const act: Yard['act'] = (person, edits, updatedAt = new Date().toISOString()) => {
    const opId = dice.newId();
    const sent = edits.filter(({ foreseen }) => !foreseen);
    queue.push({ person, changes: sent.map((edit) => ({ ...edit, opId, updatedAt })) });
  };
  async function flush() {
    for (const [person, theirs] of groupBy(queue.splice(0), (each) => each.person)) {
      await pushAll(
        person,
        theirs.map(({ changes }) => changes),
      );
    }
  }

  function nextPerson(role: Role) {
    const login = roles.includes(role) ? `${role}${roles.length}@example.com` : SAMPLE_LOGINS[role];
    const email = plan.mailDomain ? login.replace('example.com', plan.mailDomain) : login;
    return { email, password: SAMPLE_PASSWORD, displayName: nameAt(roles.push(role) - 1) };
  }
  async function enrol(
    path: string,
    request: { email: string; [field: string]: unknown },
  ): Promise<SamplePerson> {
    const { member, ...tokens } = (await server.post<Session>(path, request)).data;
    return { ...member, ...connectAs(baseURL, member.id, tokens), email: request.email };
  }
  const manager = await enrol('/auth/signup', {
    ...nextPerson('fleet_manager'),
    organisationName: ORGANISATION,
  });
  async function hire(berth: (typeof BERTHS)[number], vesselIds: string[]) {
    if (roles.length % HIRES_A_MINUTE === 0) await sleep(60_000);
    const person = nextPerson(berth.role);
    const invite = await manager.api.post<IssuedInvite>('/invites', {
      ...berth,
      vesselIds,
      email: person.email,
    });
    return enrol('/auth/accept-invite', { ...person, code: invite.data.code });
  }

  const dpa = await hire({ role: 'dpa', rank: '' }, []);
  const vessels: SampleVessel[] = [];
  for (let index = 0; index < plan.vessels; index++) {
    const [id, hull, round] = [dice.newId(), cycle(HULLS, index), Math.floor(index / HULLS.length)];
    const name = round > 0 ? `${hull.name} ${round + 1}` : hull.name;
    // Adding a vessel assigns the manager to it, but this one stays ashore.
    const ashore: Edit = {
      table: 'members',
      id: manager.id,
      fields: { vesselIds: [] },
      create: false,
      deleted: false,
    };
    act(manager, [creating('vessels', id, { ...hull, name }), ashore]);
    await flush();
    const crew: SamplePerson[] = [];
    while (crew.length < plan.crew) crew.push(await hire(cycle(BERTHS, crew.length), [id]));
    const condition = cycle<Level>(['red', 'amber', 'green'], index);
    vessels.push({
      id,
      name,
      engines: hull.engines,
      condition,
      master: cycle(crew, 0),
      engineer: cycle(crew, 1),
      crew,
    });
  }

  const start = Date.now() - plan.days * DAY_MS;
  const hoursAt: Yard['hoursAt'] = (vessel, engine, at) => {
    const [hull, shaft] = [vessels.indexOf(vessel), vessel.engines.indexOf(engine)];
    const perDay = engine === 'Generator' ? 9 : 4.2;
    const hours = 4100 + 730 * hull - 17 * shaft + (perDay * (Date.parse(at) - start)) / DAY_MS;
    return Math.round(hours * 10) / 10;
  };
  return {
    ...dice,
    today: calendarDateOf(new Date()),
    days: plan.days,
    manager,
    dpa,
    vessels,
    act,
    flush,
    hoursAt,
  };
}
