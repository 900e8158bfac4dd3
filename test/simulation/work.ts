import {
  approvingRest,
  completing,
  creating,
  decidingAmendment,
  draftingRisk,
  editing,
  enteringRest,
  readRiskAssessments,
  removing,
  restDayId,
  signingRisk,
  unlockingRest,
  voidingCompletion,
} from '@sternlight/domain';

const [DAY, NEXT_DAY] = ['2026-03-01', '2026-03-02'];
const AT = `${DAY}T12:00:00.000Z`;
const HAZARD = {
  description: 'Fall',
  likelihood: 3,
  severity: 4,
  controls: 'Harness',
  residualLikelihood: 1,
  residualSeverity: 4,
};

export const newTask = (id, vesselId) =>
  creating('maintenanceTasks', id, { vesselId, title: id, intervalDays: 30, engine: 'Main' });
export const newTrip = (id, vesselId) => creating('trips', id, { vesselId, startedAt: AT });
export const newRestDay = (berth) =>
  enteringRest(berth, { date: DAY }, { restCells: Array(48).fill(true) }, NEXT_DAY);
export const newRisk = (newId, vesselId) =>
  draftingRisk(
    { id: newId(), vesselId },
    { title: 'Aloft', activity: '', reviewDue: '2027-03-01', justification: '', hazards: [HAZARD] },
    newId,
  );

const act = ({ dice }) => ({ id: dice.newId(), at: AT });

const ruleOn = (day, world) =>
  day.approvalId
    ? unlockingRest({ stored: day }, 'Mistake', act(world))
    : approvingRest({ ...day, splitRule: 'strict' }, [{ ...day, breaches: [] }], act(world));

const flip = (day) =>
  enteringRest(
    day,
    { date: day.date, stored: day },
    { restCells: day.restCells.map((rest) => !rest) },
    NEXT_DAY,
  );

/**
 * What people do: each entry takes one record of its table, as their own device shows it, and gives
 * the edits. Roles are not looked at, so some of it is work that the server has to hold.
 */
export const WORK = {
  vessels: [
    ({ id }, { dice }) => [newTask(dice.newId(), id)],
    ({ id }, { dice }) => [newTrip(dice.newId(), id)],
    ...Array(3).fill(async ({ id: vesselId }, { dice }, replica) => {
      const [berth, date] = [{ vesselId, memberId: replica.memberId }, dice.pick([DAY, NEXT_DAY])];
      const [stored] = await replica.find('restDays', { where: { id: restDayId(berth, date) } });
      const restCells = Array.from({ length: 48 }, () => dice.chance(0.5));
      return enteringRest(berth, { date, stored }, { restCells }, NEXT_DAY);
    }),
  ],
  members: [
    ({ id }, { dice }) => [
      creating('certificates', dice.newId(), {
        memberId: id,
        type: 'medical',
        title: 'ENG1',
        issuedAt: DAY,
      }),
    ],
  ],
  maintenanceTasks: [
    ...Array(3).fill((task, { dice, replaced }) => {
      const title = dice.newId();
      replaced.set(title, task.title);
      return [editing('maintenanceTasks', task, { title })];
    }),
    (task, { dice }) => [
      editing(
        'maintenanceTasks',
        task,
        dice.pick([
          { intervalDays: 7, intervalMonths: null },
          { intervalDays: null, intervalMonths: 6 },
        ]),
      ),
    ],
    ({ id, vesselId }, { dice }) =>
      dice.chance(0.2)
        ? [removing('maintenanceTasks', id)]
        : completing(dice.newId(), {
            taskId: id,
            vesselId,
            doneAt: DAY,
            engine: 'Main',
            hours: dice.between(1, 99),
            readAt: AT,
          }),
  ],
  maintenanceCompletions: [({ id }) => voidingCompletion(id)],
  trips: [
    ...Array(2).fill(({ id, vesselId }, { dice }) => [
      creating('logEntries', dice.newId(), { tripId: id, vesselId, phase: 'transit', at: AT }),
    ]),
    (trip) => [editing('trips', trip, { status: 'closed', closedAt: AT })],
  ],
  logEntries: [
    (entry, { dice }) => [editing('logEntries', entry, { notes: dice.newId() })],
    ({ id }) => [removing('logEntries', id)],
  ],
  restDays: [ruleOn, flip, (day, world) => [...ruleOn(day, world), ...flip(day)]],
  restAmendments: [
    (amendment, world) => [decidingAmendment(amendment, world.dice.chance(0.5), act(world))],
  ],
  hazards: [(hazard, { dice }) => [editing('hazards', hazard, { controls: dice.newId() })]],
  riskAssessments: [
    async ({ id }, { dice, signed }, replica) => {
      const [seen] = await readRiskAssessments(replica, { where: { id } });
      if (!seen?.hazards.length || seen.status === 'approved') return [];
      const signatureId = dice.newId();
      signed.set(signatureId, seen.hazards);
      return signingRisk(seen, signatureId, {
        memberId: replica.memberId,
        name: 'Signer',
        image: '',
        at: AT,
      });
    },
  ],
};
