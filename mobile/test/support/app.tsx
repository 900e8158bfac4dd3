import { afterEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { useQuestions } from '../../src/components/questions';
import { queryClient } from '../../src/hooks/queryClient';
import { syncNow } from '../../src/hooks/syncNow';
import { signIn, useSession } from '../../src/store/session';
import { navigationRef } from '../../src/utils/navigationRef';

configure({ asyncUtilTimeout: 20_000 });
// The timers that collect unused queries would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });

afterEach(async () => {
  cleanup();
  await useSession.getState().session?.close();
  await AsyncStorage.clear();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  useQuestions.setState(useQuestions.getInitialState());
});

/** Runs one round of sync on the device, and waits for it to end. */
export const sync = () => act(syncNow);

/** Opens a screen on top of the current one. */
export const goTo = (name, params = undefined) =>
  act(async () => navigationRef.navigate(name, params));

/** Starts the whole app: synced and signed in as `user` if there is one, and at `name` if given. */
export async function openApp(user = undefined, name = undefined, params = undefined) {
  if (user) {
    await signIn(user);
    await syncNow();
    useSession.setState({ status: 'starting' });
  }
  render(<App />);
  // Sync redraws screens whenever it likes, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (name) await goTo(name, params);
}

/** Presses the control with this name, once it is there and enabled. */
export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

/** Replaces the text of the field with this label. */
export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'blur'));
}

export const expectText = (text) =>
  waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

export const expectGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
