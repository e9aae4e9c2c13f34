/** netinfo's web build listens to `navigator.connection`, which stays silent on some changes. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
