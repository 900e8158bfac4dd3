import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { inDays, medicalOf } from '../../test/support/registers';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';

test('a crew member sees only their own, and renews their expired medical', async () => {
  const { server, vesselId, crew, engineer } = await crewedVessel();
  const old = await server.put(crew, 'certificates', medicalOf(crew, { expiresAt: inDays(-1) }));
  await server.put(engineer, 'certificates', medicalOf(engineer, { title: 'Polish medical' }));
  await openApp(crew, 'Certificates', { vesselId });
  await screen.findByText('Expired yesterday');
  expect(screen.queryByText(/Polish medical|Matrix/)).toBeNull();

  await press('Renew');
  await fill('Issue date', inDays(0));
  await press(/^Use /);
  await press('Save');
  await screen.findByText('Earlier certificates');
  expect(screen.getByText('Valid')).toBeOnTheScreen();
  await sync();
  expect(await server.find('certificates', { where: { renewsId: old } })).toHaveLength(1);

  await goTo('HolderCertificates', { memberId: engineer.member.id });
  expect(await screen.findByText('This record is not here')).toBeOnTheScreen();
});

test('the Master fills a gap in the matrix, and a medical without an expiry is still no valid one', async () => {
  const { server, vesselId, master, engineer } = await crewedVessel();
  await openApp(master, 'Certificates', { vesselId });
  await screen.findByText('No certificates yet');
  await press('Matrix', 'radio');
  await press('Łukasz Wrona, Medical: Not on file');
  await fill('Title', 'ENG1');
  await fill('Issue date', inDays(-10));
  await press('Save');
  await press('Save anyway');
  expect(await screen.findByText(/Medical has no expiry date: Łukasz Wrona/)).toBeOnTheScreen();
  await sync();
  expect(await server.find('certificates')).toMatchObject([
    { memberId: engineer.member.id, type: 'medical' },
  ]);
});
