const OPEN_TAB = 'sternlight-open-tab';

/** Holds a shared lock until the tab closes, so that tabs can count each other. */
const announceTab = () =>
  new Promise<void>((announced) => {
    void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
      announced();
      return new Promise(() => undefined);
    });
  });

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  return held.filter((lock) => lock.name === OPEN_TAB).length === 1;
}

/**
 * Installs the service worker that starts the app without a network. A newer build downloads in the
 * background and waits, because an open tab still needs the old one's files. It takes over when the
 * only open tab starts afresh, before anything has been typed.
 */
export async function keepAppOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  await announceTab();

  const installed = await serviceWorker.getRegistration();
  if (!installed?.active) {
    await serviceWorker.register('/sw.js');
  } else if (installed.waiting && (await isOnlyTab())) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    installed.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
}
