import { createHash } from 'node:crypto';
import type { TestServer } from '../../server/src/testing';
import type { Phone } from '../world/phone';
import { World } from '../world/world';
import { LONGEST_DELAY_MS, Mishaps } from './mishaps';
import { reseedServerIds } from './serverIds';
import { verdict } from './verdict';
import { watchPhone } from './watchPhone';
import { doSomething } from './work';

const STEPS = 50;

export interface SeedReport {
  seed: number;
  problems: string[];
  /** What went wrong on the way, and what became of each command. */
  events: string[];
  /** Of every phone's saves and final storage. A replay gives the same. */
  fingerprint: string;
}

async function staff(world: World): Promise<void> {
  const { dice, branchIds } = world;
  await world.addPhone(world.ownerEmail);
  const counter = [
    await world.hire(branchIds.slice(0, 1)),
    await world.hire(branchIds.slice(0, 1), dice.chance(0.6) ? 'manager' : undefined),
  ];
  for (const phone of counter) phone.sharers = counter;
  const { email } = await world.hire(dice.pick([branchIds, branchIds.slice(1)]));
  if (dice.chance(0.4)) await world.addPhone(email);
}

async function pickUp(phone: Phone): Promise<void> {
  if (!phone.session && !phone.running) await phone.signIn();
  // Whoever is in front, the app syncs for everyone who is signed in on it.
  for (const sharer of phone.sharers) void sharer.start();
}

async function trade(world: World, mishaps: Mishaps): Promise<void> {
  const { clock, dice, phones } = world;
  for (const phone of phones) void phone.start();
  await clock.pass(500);
  let phone = dice.pick(phones);
  for (let step = 0; step < STEPS; step++) {
    if (dice.chance(0.6)) phone = dice.pick(phones);
    await pickUp(phone);
    if (dice.chance(0.2)) await mishaps.strike(phone);
    doSomething(world, phone);
    await clock.pass(dice.pick([30, 200, 700, 2000]));
  }
}

async function settle(world: World): Promise<void> {
  const { clock, phones } = world;
  // Requests still on their way land, and those that were dropped time out.
  for (const phone of phones) phone.engine?.setInFront(false);
  await clock.pass(LONGEST_DELAY_MS + 1000);
  const syncAll = async (): Promise<void> => {
    for (const phone of phones) await pickUp(phone);
    await clock.pass(100);
    for (const phone of phones) void phone.engine?.sync();
    await clock.pass(2000);
  };
  await syncAll();
  await syncAll();
  await syncAll();
}

/** What is judged is what each phone has on disk: it is started once more, with no network. */
async function restartOffline({ clock, phones, standIn }: World): Promise<void> {
  standIn.switches = () => ({ drop: 'request' });
  for (const phone of phones) {
    phone.kill();
    void phone.start();
  }
  await clock.pass(500);
}

export async function runSeed(server: TestServer, seed: number): Promise<SeedReport> {
  reseedServerIds(seed);
  const world = await World.found(server, String(seed));
  const problems = new Set<string>();
  const events: string[] = [];
  const note = (event: string): void => void events.push(event);

  await staff(world);
  const userIds = world.phones.flatMap(({ session }) => session?.userId ?? []);
  for (const phone of world.phones) {
    const others = userIds.filter((id) => id !== phone.session?.userId);
    watchPhone(phone, others, (problem) => problems.add(problem));
  }

  const mishaps = new Mishaps(world, note);
  await trade(world, mishaps);
  mishaps.heal();
  await settle(world);
  await restartOffline(world);

  const history = JSON.stringify(world.phones.map(({ attempts, disk }) => [attempts, [...disk]]));
  const fingerprint = createHash('sha256').update(history).digest('hex');
  return { seed, problems: [...problems, ...(await verdict(world, note))], events, fingerprint };
}
