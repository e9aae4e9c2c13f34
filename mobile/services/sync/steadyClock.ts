/** The server's time as far as this phone can tell. Between two contacts it never runs backwards. */
export class SteadyClock {
  private lastReadingMs: number | null = null;

  constructor(
    private readonly phoneTime: () => number,
    /** How far the phone's clock was from the server's at the last contact. */
    public offsetMs: number,
    /** A time that is known to have passed. */
    private latestMs: number,
  ) {}

  now(): string {
    const readingMs = this.phoneTime() + this.offsetMs;
    // A clock that has fallen back still ticks.
    const tickedMs = Math.max(readingMs - (this.lastReadingMs ?? readingMs), 0);
    this.latestMs = readingMs >= this.latestMs ? readingMs : this.latestMs + tickedMs;
    this.lastReadingMs = readingMs;
    return new Date(this.latestMs).toISOString();
  }

  startFrom(serverTime: string): void {
    this.latestMs = Date.parse(serverTime);
    this.lastReadingMs = null;
  }
}
