import type { DraftOf, Role } from '@sternlight/domain';

export const SAMPLE_PASSWORD = 'fair winds';
export const ORGANISATION = 'Meridian Yacht Management';

/** The first vessel's Master, engineer and mate, and the two ashore, have addresses that name their role. */
export const SAMPLE_LOGINS: Record<Role, string> = {
  fleet_manager: 'manager@example.com',
  dpa: 'dpa@example.com',
  master: 'master@example.com',
  engineer: 'engineer@example.com',
  crew: 'crew@example.com',
};

export const HULLS = [
  {
    name: 'Aurora Borealis',
    imo: '1009613',
    type: 'yacht',
    flag: 'KY',
    engines: ['Port', 'Starboard', 'Generator'],
  },
  { name: 'Sea Whisper', type: 'charter', flag: 'MT', engines: ['Port', 'Starboard'] },
  { name: 'Northern Reach', type: 'commercial', flag: 'GB', engines: ['Main', 'Generator'] },
] satisfies DraftOf<'vessels'>[];

export const BERTHS: { role: Role; rank: string; canLog?: boolean }[] = [
  { role: 'master', rank: 'Captain' },
  { role: 'engineer', rank: 'Chief Engineer' },
  { role: 'crew', rank: 'Chief Officer', canLog: true },
  { role: 'crew', rank: 'Bosun' },
  { role: 'crew', rank: 'Chief Steward' },
  { role: 'crew', rank: 'Chef' },
  { role: 'crew', rank: 'Deckhand' },
  { role: 'crew', rank: 'Second Officer', canLog: true },
  { role: 'engineer', rank: 'Second Engineer' },
  { role: 'crew', rank: 'Steward' },
  { role: 'crew', rank: 'Deckhand' },
  { role: 'crew', rank: 'Steward' },
];

const GIVEN_NAMES =
  'Marta Dara Ingrid Łukasz Elena Tomás Chloé Kenji Sipho Amelia Nikos Freya Mateo Anika Callum Leila Jonas'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Quist Okafor Solheim Wrona Kovač Ferreira Marchand Sato Dlamini Hart Pappas Lindgren Reyes Visser MacLeod Haddad Berg Conti Novak'.split(
    ' ',
  );

/** The item at `index`, going round the list as often as it takes. */
export const cycle = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length] as Item;

export const nameAt = (index: number) =>
  `${cycle(GIVEN_NAMES, index)} ${cycle(FAMILY_NAMES, index)}`;
