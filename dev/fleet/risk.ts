import {
  creating,
  draftingRisk,
  editing,
  plusDays,
  readRiskAssessments,
  reviewingRisk,
  signingRisk,
  submittingRisk,
  type Edit,
  type Fields,
  type Level,
  type RiskAssessment,
  type Table,
} from '@sternlight/domain';
import {
  STARTER_NAMES,
  starterDraft,
  type StarterName,
} from '../../mobile/src/features/risk/starters.ts';
import { sourceOver } from '../stand-in/query.ts';
import { signatureOf } from './handwriting.ts';
import type { SamplePerson, SampleVessel, Seeder, Yard } from './yard.ts';

type Fate = 'approved' | 'overdue' | 'revised' | 'submitted' | 'sentBack';

const FATES: Record<Level, Partial<Record<StarterName, Fate>>> = {
  red: { hotWork: 'overdue', aloft: 'revised', tender: 'submitted', overSide: 'sentBack' },
  amber: { mooring: 'revised' },
  green: {},
};

const YEAR = 365;

/** Plays out one assessment's life, keeping its records as the devices of its authors would. */
async function playOut(yard: Yard, vessel: SampleVessel, starter: StarterName) {
  const { manager, dpa, newId } = yard;
  const { id: vesselId, master } = vessel;
  const fate = FATES[vessel.condition][starter] ?? 'approved';
  const rows = new Map<string, Fields & { table: Table }>();
  const source = sourceOver((table) => [...rows.values()].filter((row) => row.table === table));
  const instant = (daysAgo: number, time: string) =>
    `${plusDays(yard.today, -daysAgo)}T${time}:00.000Z`;

  async function enter(person: SamplePerson, at: string, edits: Edit[]) {
    for (const { table, id, fields } of edits) {
      rows.set(id, { ...rows.get(id), ...fields, table, id, updatedAt: at });
    }
    yard.act(person, edits, at);
    await yard.flush();
  }
  async function act(
    person: SamplePerson,
    at: string,
    on: (seen: RiskAssessment, by: { memberId: string; at: string }) => Edit[],
  ) {
    const seen = await readRiskAssessments(source, {});
    await enter(
      person,
      at,
      seen.flatMap((each) => on(each, { memberId: person.id, at })),
    );
  }
  const sign = (person: SamplePerson, at: string) =>
    act(person, at, (seen, by) =>
      signingRisk(seen, newId(), { ...signatureOf(person, at), ...by }),
    );

  const fresh = fate === 'submitted' || fate === 'sentBack';
  const lastSigned = fate === 'overdue' ? YEAR + 12 : yard.between(20, 300);
  const age = fresh
    ? 4
    : lastSigned + YEAR * Math.floor(Math.max(0, yard.days - lastSigned) / YEAR);
  const draft = {
    ...starterDraft(starter),
    justification: '',
    reviewDue: plusDays(yard.today, YEAR - age),
  };
  await enter(
    manager,
    instant(age, '08:10'),
    draftingRisk({ id: newId(), vesselId }, draft, newId),
  );

  if (fresh) await act(manager, instant(age, '09:05'), submittingRisk);
  for (let ago = age; !fresh && ago >= lastSigned; ago -= YEAR) {
    const next = plusDays(yard.today, YEAR - ago);
    if (ago < age)
      await act(master, instant(ago, '09:20'), (seen, by) => reviewingRisk(seen, next, by));
    await sign(master, instant(ago, '09:40'));
    await sign(dpa, instant(ago - 1, '14:25'));
  }

  if (fate === 'revised') {
    const hazards = await source.find('hazards', { where: { position: 0 } });
    const edits = hazards.map((hazard) =>
      editing('hazards', hazard, {
        controls: `${hazard.controls}\nHold a toolbox talk before starting.`,
      }),
    );
    await enter(master, instant(2, '10:15'), edits);
    await sign(master, instant(2, '10:30'));
  }
  if (fate === 'sentBack') {
    const comment = 'Add the swim platform: we wash the transom from it, with no track to clip to.';
    await act(master, instant(3, '16:45'), ({ versions }, { at }) =>
      versions.map(({ id }) =>
        creating('riskSendBacks', newId(), {
          versionId: id,
          vesselId,
          role: 'master',
          comment,
          at,
        }),
      ),
    );
  }
}

export const seedRisk: Seeder = async (yard) => {
  for (const vessel of yard.vessels) {
    for (const starter of STARTER_NAMES) await playOut(yard, vessel, starter);
  }
};
