export function prepareOfflineStart(): void {
  // Only a build has a worker, and a browser allows one only over HTTPS or on its own computer.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without it, as in a private window, the app needs a connection to start and works as before.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
