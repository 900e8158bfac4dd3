import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import {
  approvingRest,
  calendarDateOf,
  plusDays,
  restCellsOfPattern,
  restDayId,
} from '@sternlight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { cells } from '../../test/rest/days.ts';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';
import { sharedBy } from './support/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DATE = '2025-03-10';

/** A crewed vessel on which the crew member has entered one day. */
async function withDay(fields = {}) {
  const fleet = await crewedVessel();
  const berth = { vesselId: fleet.vesselId, memberId: fleet.crew.member.id };
  const day = {
    ...berth,
    date: DATE,
    restCells: cells('0-12'),
    leave: false,
    comment: '',
    ...fields,
  };
  const id = restDayId(berth, day.date);
  await fleet.server.put(fleet.crew, 'restDays', day, { id });
  return { ...fleet, berth, day, id };
}

/** Waits for a control to go once its work is saved, and sends that work. */
async function finish(name) {
  await press(name);
  await waitFor(() => expect(screen.queryAllByRole('button', { name })).toHaveLength(0));
  await sync();
}

const pointAt = (hour) => ({ x: ((hour * 2) % 8) * 44 + 22, y: Math.floor(hour / 4) * 52 + 23 });
const gesture = (id, events) => act(async () => fireGestureHandler(getByGestureTestId(id), events));
const drag = (from, to, ending: State = State.END) =>
  gesture('rest-drag', [
    { state: State.BEGAN, ...pointAt(from) },
    { state: State.ACTIVE, ...pointAt(from) },
    { state: State.ACTIVE, ...pointAt(to) },
    { state: ending, ...pointAt(to) },
  ]);

test('dragging and tapping mark rest, and the verdict follows', async () => {
  const { server, crew } = await crewedVessel();
  await openApp(crew, 'RestTab');
  const grid = await screen.findByRole('img', { name: /Rest grid/ });
  await act(async () => fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 352 } } }));

  await drag(0, 8.5);
  expect(await screen.findByText('10 hours of rest in any 24')).toBeTruthy();
  await drag(18, 22, State.CANCELLED);
  await gesture('rest-tap', [pointAt(14)]);
  await gesture('rest-tap', [pointAt(14.5)]);
  expect(await screen.findByText('Compliant')).toBeTruthy();
  expect(screen.getByText('Next start without a breach')).toBeTruthy();

  await finish('Save');
  expect(await server.find('restDays')).toMatchObject([{ restCells: cells('0-9 14-15') }]);
});

test('copying yesterday takes two taps, and the day can be kept as a pattern', async () => {
  const { server, crew } = await withDay({ date: plusDays(calendarDateOf(new Date()), -1) });
  await openApp(crew, 'RestTab');
  await press('Copy yesterday');
  await finish('Save');
  expect((await server.find('restDays')).map((day) => day.restCells)).toEqual([
    cells('0-12'),
    cells('0-12'),
  ]);

  await press('My patterns');
  await fill('Name for this day’s hours', 'Lates');
  await finish('Keep as a pattern');
  expect(await screen.findByRole('button', { name: 'Lates' })).toBeTruthy();
});

test('a pattern over a range records today and plans the days after', async () => {
  const { server, crew } = await crewedVessel();
  await openApp(crew, 'RestTab');
  await press('Fill several days');
  await finish('Fill days');

  const days = await server.find('restDays', { orderBy: 'date' });
  expect(days.map(({ planned }) => planned)).toEqual([false, ...Array(6).fill(true)]);
  expect(days[6].restCells).toEqual(restCellsOfPattern('day_work'));
});

test('a plan whose day has come is confirmed in one tap', async () => {
  const { server, crew, vesselId } = await withDay({ planned: true });
  await openApp(crew, 'RestDay', { vesselId, date: DATE });
  await finish('Confirm as worked');
  expect(await server.find('restDays')).toMatchObject([{ planned: false }]);
});

test('the Master accepts an amendment, then unlocks the day with a reason', async () => {
  const { server, crew, master, berth, day, id } = await withDay();
  const approval = { id: randomUUID(), at: new Date().toISOString() };
  await server.save(
    master,
    ...approvingRest({ ...berth, splitRule: 'strict' }, [{ ...day, breaches: [] }], approval),
  );
  await server.put(crew, 'restDays', { restCells: cells('0-11') }, { id });

  await openApp(master, 'RestDay', { ...berth, date: DATE });
  await finish('Accept');
  await press('Unlock day');
  await fill('Reason', 'Wrong watch');
  await press('Unlock');
  expect(await screen.findByText('Mon 10 Mar unlocked')).toBeTruthy();
  await sync();
  expect(await server.find('restDays')).toMatchObject([
    { restCells: cells('0-11'), approvalId: null },
  ]);
});

test('check 10: the Master approves a month, and its printed sheet goes to the share sheet', async () => {
  const { master, vesselId } = await withDay();
  await openApp(master, 'RestCrew', { vesselId, month: '2025-03' });
  await press(/Олена Коваль/);
  await press('Approve month');
  await press('Type', 'radio');
  await finish('Approve');

  const shared = await sharedBy(() => press('Export PDF'));
  expect(shared.name).toMatch(/^Hours-of-rest-March-2025.*\.pdf$/);
  expect(await shared.text()).toMatch(/1 of 31 days recorded.*1 of 1 days.*by Ingrid Solheim/s);
});

test('crew get their own month from the Rest tile, and no shipmate’s by its address', async () => {
  const { engineer, berth, vesselId } = await withDay();
  await openApp(engineer, 'RestCrew', { vesselId });
  expect(await screen.findByRole('heading', { name: 'Łukasz Wrona' })).toBeTruthy();
  await goTo('RestMonth', berth);
  expect(await screen.findByText('Not permitted')).toBeTruthy();
});

test('the DPA sees the crew on the Rest tab, and can only read a day', async () => {
  const { dpa, berth } = await withDay();
  await openApp(dpa, 'RestTab');
  expect(await screen.findByText('Олена Коваль')).toBeTruthy();
  await goTo('RestDay', { ...berth, date: DATE });
  expect(await screen.findByText('00:00–12:00')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Day work|Type a period|Approve day/ })).toBeNull();
});
