/** On a reload the page before may hold the lock a moment longer, which is not worth a message. */
const GRACE_MS = 1000;

let held: Promise<void> | undefined;

/** Tabs share one storage, so each waits here until those before it are closed. The browser frees the lock. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  held ??= new Promise((resolve) => {
    const timer = setTimeout(onWaiting, GRACE_MS);
    void navigator.locks.request('butcher-shop', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
  return held;
}
