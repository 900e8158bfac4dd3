import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { readRiskAssessments, signingRisk } from '@sternlight/domain';
import { screen } from '@testing-library/react-native';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';

const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function choose(action) {
  await press('More actions');
  await press(action);
}

async function signByTyping() {
  await press('Type', 'radio');
  await press('Sign');
}

/** Halcyon with one assessment of one hazard, overdue for review and signed by those in `signers`. */
async function withAssessment(...signers) {
  const fleet = await crewedVessel();
  const { server, manager, vesselId } = fleet;
  const details = { vesselId, title: 'Mast work', reviewDue: '2020-06-30' };
  const assessmentId = await server.put(manager, 'riskAssessments', details);
  const hazardId = await server.put(manager, 'hazards', {
    assessmentId,
    description: 'Fall',
    controls: 'Harness',
    likelihood: 4,
    severity: 5,
    residualLikelihood: 1,
    residualSeverity: 5,
  });
  const onServer = () => readRiskAssessments(server, {});
  for (const user of signers.map((role) => fleet[role])) {
    const { id: memberId, displayName: name } = user.member;
    const signature = { memberId, name, image: '', at: new Date().toISOString() };
    await server.save(user, ...signingRisk((await onServer())[0], randomUUID(), signature));
  }
  return { ...fleet, assessmentId, hazardId, onServer };
}

test('the Master writes an assessment, justifies its high risk and signs it offline', async () => {
  const { server, master, vesselId } = await crewedVessel();
  await openApp(master, 'RiskAssessments', { vesselId });
  server.online = false;
  await sees('No risk assessments yet');
  await press('New assessment');
  await press(/Blank assessment/);
  await fill('Title', 'Diving');
  await press('Save');
  await sees('No hazards yet');
  expect(screen.queryByRole('button', { name: 'Sign as Master' })).toBeNull();

  await press('Add hazard');
  await fill('Hazard', 'Caught in a line');
  for (const grade of [
    /^Likelihood 4/,
    /^Severity 5/,
    /^Residual likelihood 3/,
    /^Residual severity 5/,
  ]) {
    await press(grade, 'radio');
  }
  await sees('High · 20');
  await sees('High · 15');
  await press('Save');
  await sees('Not ready for sign-off');
  expect(screen.queryByRole('button', { name: 'Sign as Master' })).toBeNull();

  await press('Add justification');
  await fill('Justification', 'The propeller is fouled.');
  await press('Save');
  await press('Sign as Master');
  await signByTyping();
  await sees('Waiting for Dara Okafor');

  server.online = true;
  await sync();
  expect(await readRiskAssessments(server, {})).toMatchObject([{ status: 'awaiting_dpa' }]);
});

test('an edit that syncs in while the Master is signing is not signed', async () => {
  const { server, manager, master, assessmentId, hazardId, onServer } = await withAssessment();
  await openApp(master, 'RiskAssessment', { assessmentId });
  await press('Sign as Master');
  await server.put(manager, 'hazards', { controls: 'None' }, { id: hazardId });
  await sync();
  await signByTyping();
  await sees('Version 2');
  await sync();

  expect(await onServer()).toMatchObject([
    {
      status: 'draft',
      latest: { hazards: [{ controls: 'Harness' }], masterSign: { name: 'Ingrid Solheim' } },
    },
  ]);
});

test('the DPA finds what waits for them, and sends it back with a comment', async () => {
  const { dpa, vesselId } = await withAssessment('master');
  await openApp(dpa, 'RiskAssessments', { vesselId });
  await sees('Waiting for you');
  await press(/Mast work/);
  await press('Send back');
  await fill('What has to change', 'Add the radar.');
  await press('Send');

  await sees('Dara Okafor sent version 1 back');
  await sees('Add the radar.');
});

test('editing an approved assessment shows the change, and the old version keeps its signatures', async () => {
  const { master, assessmentId } = await withAssessment('master', 'dpa');
  await openApp(master, 'RiskAssessment', { assessmentId });
  await press('Edit hazard: Fall');
  await sees(/Version 1 is then superseded/);
  await press(/^Residual likelihood 2/, 'radio');
  await press('Save');
  await sees('Changes since version 1');
  await sees('Medium · 10 (2 × 5)');

  await press('Read version 1');
  await sees('This version is superseded');
  await sees('Signed by Dara Okafor');

  await press('Back');
  await choose('Undo changes');
  await press('Undo changes');
  await sees('Approved');
});

test('a periodic review is a new version with a new date', async () => {
  const { manager, assessmentId, onServer } = await withAssessment('master', 'dpa');
  await openApp(manager, 'RiskAssessment', { assessmentId });
  await press('Review now');
  await fill('Next review due', '1 Jan 2020');
  await press('Submit review');
  await sees('Choose a date after today.');
  await fill('Next review due', '1 Jan 2151');
  await press('Submit review');
  await sees('Waiting for Ingrid Solheim');
  await sync();

  expect(await onServer()).toMatchObject([{ version: 2, latest: { reviewDue: '2151-01-01' } }]);
});

test('a copy on a vessel with no Master is an unsigned draft that says who is needed', async () => {
  const { server, manager, assessmentId, onServer } = await withAssessment('master', 'dpa');
  const vesselId = await server.put(manager, 'vessels', {
    name: 'Petrel',
    type: 'yacht',
    flag: 'MT',
  });
  await openApp(manager, 'RiskAssessment', { assessmentId });
  await choose('Copy');
  await press('Petrel');
  await sees('This vessel needs a Master');
  await sync();

  expect((await onServer()).find((each) => each.vesselId === vesselId)).toMatchObject({
    status: 'draft',
    versions: [],
    hazards: [{ description: 'Fall' }],
  });
});

test('a starter brings its hazards, and is ready to submit', async () => {
  const { manager, vesselId } = await crewedVessel();
  await openApp(manager, 'RiskAssessments', { vesselId });
  await sees('No risk assessments yet');
  await press('New assessment');
  await press('Bunkering');
  await press('Save');
  await sees('A tank overflows into the sea');
  await press('Submit to Master');
  await sees('Awaiting Master');
});

test('a deleted assessment stays readable as withdrawn, and cannot be edited', async () => {
  const { master, vesselId, assessmentId } = await withAssessment('master', 'dpa');
  await openApp(master, 'RiskAssessments', { vesselId });
  await press(/Mast work/);
  await choose('Delete');
  await press('Delete');
  await press('Withdrawn', 'radio');
  await press(/Mast work/);
  await sees('This assessment was withdrawn');
  await sees('Signed by Dara Okafor');

  await goTo('EditRiskAssessment', { assessmentId });
  await sees('This record is not here');
});
