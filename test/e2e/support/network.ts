/** Cuts the device off, once it has stored the app and so can reload without a network. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
