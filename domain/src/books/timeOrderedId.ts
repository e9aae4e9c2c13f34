/**
 * Turns a random UUID into one of version 7, which starts with the time. Records made together then sit together in
 * the server's indexes, so a backlog rewrites a few pages and not one for each sale. A sale's code stays random.
 */
export function timeOrderedId(randomUuid: string, timeMs: number): string {
  const time = timeMs.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
