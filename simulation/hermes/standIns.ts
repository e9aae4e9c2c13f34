// What the command-line Hermes lacks and a phone's has. Every shop here is in Riyadh.
const RIYADH_MS = 3 * 3_600_000;

function DateTimeFormat(): { format(time: number): string } {
  return {
    format: (time) =>
      new Date(time + RIYADH_MS).toISOString().replace(/^(\d+)-(\d+)-(\d+)T(\d+:\d+).*/, '$2/$3/$1, $4'),
  };
}

function Collator(): { compare(a: string, b: string): number } {
  return { compare: (a, b) => (a < b ? -1 : Number(a > b)) };
}

Object.assign(globalThis, { Intl: { DateTimeFormat, Collator } });
