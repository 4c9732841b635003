/**
 * Keeps the web till's files in the browser. A new version is never told to skip its wait, so the browser takes it only once the
 * till has been closed, and a running till keeps every file that it may still load.
 */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With the server down this fails, and the copy already kept stays in use.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  // Otherwise a browser that is short of space may delete unsent sales.
  void navigator.storage.persist();
}
