/**
 * Keeps the web till's files in the browser. A new version waits until the till next starts, and is taken before the database
 * opens, so nothing ever reloads a running till. Call it only in the tab that holds the till.
 */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker, storage } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    await new Promise(() => {
      waiting.addEventListener('statechange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }
  // With the server down this fails, and the copy already kept stays in use.
  serviceWorker.register('/sw.js').catch(() => undefined);
  // Otherwise a browser that is short of space may delete unsent sales.
  void storage.persist();
}
