/** Has the browser keep the app's files, and not clear the queue when the disk runs low. It may refuse either. */
export function prepareOfflineStart(): void {
  // scripts/build.js writes the worker. A private window may have no service workers at all.
  void Promise.allSettled([navigator.serviceWorker?.register('/app/sw.js'), navigator.storage.persist()]);
}
