/** Browsers offer service workers only over HTTPS or on localhost, and not in every private window. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
}
