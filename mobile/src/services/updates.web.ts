import { create } from 'zustand';

const OPEN_TAB = 'sternlight-open-tab';
const CHECK_EVERY_MS = 15 * 60_000;

/** Has `reload` once a newer build than this tab's is stored in the browser. */
export const useNewVersion = create<{ reload?: () => void }>(() => ({}));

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

function reloadInto({ waiting }: ServiceWorkerRegistration) {
  if (!waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), {
    once: true,
  });
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** A browser looks for a new build only as a page loads, and a bridge's tab stays open for weeks. */
function watchForNewBuilds(registration: ServiceWorkerRegistration) {
  const offer = () => {
    if (!registration.waiting || !navigator.serviceWorker.controller) return;
    useNewVersion.setState({ reload: () => reloadInto(registration) });
  };
  const follow = () => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', follow);
  follow();
  offer();

  // With no network the check fails, and the next one will do.
  const check = () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  };
  setInterval(check, CHECK_EVERY_MS);
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
}

/**
 * Installs the service worker that starts the app without a network. A newer build downloads in the
 * background and waits, because an open tab still needs the old one's files. It takes over when the
 * person asks, or when the only open tab starts afresh, before anything has been typed.
 */
export async function keepAppOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  await announceTab();

  const found = await serviceWorker.getRegistration();
  const registration = found?.active ? found : await serviceWorker.register('/sw.js');
  if (found?.active && found.waiting && (await isOnlyTab())) reloadInto(registration);
  watchForNewBuilds(registration);
}
