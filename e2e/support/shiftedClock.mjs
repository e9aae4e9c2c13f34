// Preloaded into a test's server process: its clock starts at CLOCK_STARTS_AT, and each SIGUSR2 adds a day.
const RealDate = Date;
let shiftMs = RealDate.parse(process.env.CLOCK_STARTS_AT) - RealDate.now();
const now = () => RealDate.now() + shiftMs;

process.on('SIGUSR2', () => (shiftMs += 86_400_000));

globalThis.Date = new Proxy(RealDate, {
  construct: (target, given, newTarget) => Reflect.construct(target, given.length > 0 ? given : [now()], newTarget),
  get: (target, key) => (key === 'now' ? now : target[key]),
});
