import { afterEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';
import { crewedVessel, expectText, fill, openApp, press } from './support';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('../src/config/server', () => ({
  SERVER_IS_CHOSEN: true,
  DEFAULT_SERVER_URL: 'https://fleet.example.com',
}));

const realOffset = new Date().getTimezoneOffset();
const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
afterEach(() => void offset.mockRestore());

test('a phone that has moved to another time zone offers to restart in it', async () => {
  const { master } = await crewedVessel();
  offset.mockReturnValue(realOffset + 60);
  await openApp(master);
  await expectText('The time zone has changed');
  await press('Restart');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});

test("a mailed link to the build's own server opens in the app", async () => {
  const { server } = await crewedVessel();
  const asked = [];
  server.routes['POST /auth/preview-invite'] = ({ body }) => {
    asked.push(body.code);
    return { email: 'jon@example.com', role: 'crew', organisationName: 'Northstar' };
  };
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('https://fleet.example.com/join?code=ABCD-EFGH-JKMN');
  await openApp();
  await expectText(/Northstar/);
  expect(asked).toEqual(['ABCD-EFGH-JKMN']);
});

test('an address without https that does not answer says that a phone may refuse it', async () => {
  const { server } = await crewedVessel();
  await openApp();
  server.online = false;
  await press('Change server from fleet.example.com');
  await fill('Server address', 'http://ships.example.com');
  await press('Connect');
  await expectText(/needs an https address/);
});
