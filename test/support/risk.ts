import { randomUUID } from 'node:crypto';
import {
  creating,
  editing,
  readRiskAssessments,
  removing,
  signingRisk,
  submittingRisk,
  versionIdOf,
} from '@sternlight/domain';
import { deviceOf, put } from './sync.ts';

const ALOFT = {
  title: 'Work aloft',
  activity: 'Changing the anchor light',
  reviewDue: '2150-01-01',
};

export const FALL = {
  description: 'Fall from the mast',
  likelihood: 4,
  severity: 5,
  controls: 'Harness',
  residualLikelihood: 1,
  residualSeverity: 5,
};

/** A draft with these hazards, written by the fleet manager. Gives its id. */
export async function draftOn({ manager, vesselId }, hazards = [FALL], details = {}) {
  const assessmentId = await put(manager, 'riskAssessments', {
    vesselId,
    ...ALOFT,
    ...details,
  });
  for (const [position, hazard] of hazards.entries()) {
    await put(manager, 'hazards', { assessmentId, position, ...hazard });
  }
  return assessmentId;
}

/** The first version of a new draft, as any client may send it. */
export async function versionOf(fleet, hazards = [FALL], justification = '') {
  const fields = {
    ...ALOFT,
    assessmentId: await draftOn(fleet, hazards),
    followsId: null,
    justification,
    hazards: hazards.map((hazard) => ({ id: randomUUID(), ...hazard })),
  };
  return { fields, id: versionIdOf(fields) };
}

/** A member's real device with one assessment open. It is offline but for each `sync`. */
export async function deskOf(server, user, id) {
  const device = await deviceOf(server, user);
  const { replica } = device;
  const { id: memberId, role, displayName: name } = user.member;
  const by = () => ({ memberId, at: new Date().toISOString() });
  const see = async () =>
    (await readRiskAssessments(replica, { where: { id }, withDeleted: true }))[0];
  const hazards = () =>
    replica.find('hazards', { where: { assessmentId: id }, orderBy: 'position' });
  const act = async (editsOf) => device.save(await editsOf(await see(), by()));
  return {
    replica,
    see,
    hazards,
    act,
    sync: () => device.sync(),
    edit: (values) => act((seen) => [editing('riskAssessments', seen, values)]),
    editHazard: (values) => act(async () => [editing('hazards', (await hazards())[0], values)]),
    remove: () => act(() => [removing('riskAssessments', id)]),
    submit: () => act(submittingRisk),
    sign: () => act((seen) => signingRisk(seen, randomUUID(), { name, image: '', ...by() })),
    sendBack: (comment) =>
      act(({ latest, vesselId }, { at }) => [
        creating('riskSendBacks', randomUUID(), {
          versionId: latest.id,
          vesselId,
          role,
          comment,
          at,
        }),
      ]),
    /** Why each held operation was held. */
    held: async () => (await replica.outbox.held()).map(({ problems }) => problems[0].message),
  };
}

/** Their work reaches the server in this order, and then each learns of the others'. */
export async function arrive(...desks) {
  for (const desk of [...desks, ...desks]) await desk.sync();
}

/** The Master signs, the DPA signs, and everyone hears of it. */
export async function approve(master, dpa, ...others) {
  await master.sign();
  await arrive(master, dpa);
  await dpa.sign();
  await arrive(dpa, master, ...others);
}
