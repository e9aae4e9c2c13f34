import { DAY_MS, type Backup } from '@butcher/domain';
import type { Phone } from '../world/phone';
import type { Switches, SyncRequest } from '../world/standIn';
import type { World } from '../world/world';

/** The longest that the network holds a request back. */
export const LONGEST_DELAY_MS = 25_000;

/** Everything that goes wrong, until `heal`. */
export class Mishaps {
  private readonly offlineUntil = new Map<Phone[], number>();
  private readonly backupIds: string[] = [];
  /** Each seed has its own weather, so that some are calm enough for forms to hear the server's answer. */
  private readonly faultRate: number;

  constructor(
    private readonly world: World,
    private readonly note: (event: string) => void,
  ) {
    this.faultRate = world.dice.pick([0.05, 0.15, 0.4]);
    world.standIn.switches = (request) => this.fateOf(request);
  }

  async strike(phone: Phone): Promise<void> {
    const { clock, dice, standIn } = this.world;
    const userId = phone.session?.role !== 'owner' && phone.session?.userId;
    const toAll = (change: (sharer: Phone) => unknown): void => phone.sharers.forEach(change);
    const mishaps: [weight: number, name: string, happen: () => unknown][] = [
      [10, 'killed at a write', () => (phone.writesToLive = dice.pick([1, 2, 3, 4, 5, 6, 9]))],
      [3, 'killed', () => clock.after(dice.between(0, 100), () => toAll((sharer) => sharer.kill()))],
      [5, 'offline', () => this.offlineUntil.set(phone.sharers, clock.now + dice.between(3000, 30_000))],
      [3, 'clock set wrong', () => this.setClock(phone)],
      [2, 'disk full', () => toAll((sharer) => this.fillDisk(sharer))],
      [1, 'token expired', () => userId && this.world.expireTokens(userId)],
      [1, 'signed out', () => void (userId && phone.engine && !phone.busy && phone.signOut())],
      [4, 'membership changed', () => this.changeMembership(phone)],
      [2.5, this.backupIds.length > 0 ? 'restored' : 'backed up', () => this.backUpOrRestore()],
      [0.3, 'server restarted', () => standIn.restart(dice.between(0, 8000))],
    ];
    const [, name, happen] = dice.pick(mishaps, ([weight]) => weight);
    this.note(name);
    await happen();
  }

  heal(): void {
    this.world.standIn.switches = () => ({});
    for (const phone of this.world.phones) phone.room = phone.writesToLive = Infinity;
  }

  /** A restore's safety backup is among the choices, so some restores undo an earlier one. */
  private async backUpOrRestore(): Promise<void> {
    const { world, backupIds } = this;
    const { office, dice } = world;
    if (backupIds.length === 0) return void backupIds.push((await office.post<Backup>('/backups')).body.id);
    const before = await world.appliedIds();
    const { status, body } = await office.post<{ safetyBackupId: string }>(`/backups/${dice.pick(backupIds)}/restore`);
    if (status !== 200) throw new Error(`The restore failed: ${JSON.stringify(body)}`);
    backupIds.push(body.safetyBackupId);
    const after = await world.appliedIds();
    for (const clientId of before) if (!after.has(clientId)) world.takenBack.add(clientId);
  }

  private setClock({ sharers }: Phone): void {
    const errorMs = this.world.dice.pick([-9900 * DAY_MS, -5 * DAY_MS, -3_600_000, 900_000, 5 * DAY_MS]);
    for (const sharer of sharers) sharer.clockErrorMs = errorMs;
  }

  private fillDisk(phone: Phone): void {
    const { clock, dice } = this.world;
    phone.room = dice.pick([0, 1, 3]);
    clock.after(dice.between(1000, 10_000), () => (phone.room = Infinity));
  }

  private async changeMembership({ email }: Phone): Promise<void> {
    const { dice, office, branchIds } = this.world;
    const member = (await this.world.serverRows('members')).find((row) => row.email === email);
    if (!member || member.role === 'owner') return;
    const { id } = member;
    if (member.status === 'active' && dice.chance(0.5)) await office.run('member.remove', { id });
    else if (member.role === 'manager' && dice.chance(0.5))
      await office.run('member.invite', { id, role: 'cashier', branchIds: member.branchIds });
    else await office.run('member.invite', { id, email, branchIds: [dice.pick(branchIds)] });
  }

  private fateOf({ token, items }: SyncRequest): Switches {
    const { clock, dice, phones } = this.world;
    const phone = phones.find(({ session }) => session?.token === token);
    if (phone && clock.now < (this.offlineUntil.get(phone.sharers) ?? 0)) return { fail: 'before' };
    const usual = { delayMs: dice.between(10, 300), answerDelayMs: dice.between(10, 300) };
    if (!dice.chance(this.faultRate)) return usual;

    const slowMs = dice.between(500, dice.pick([2000, LONGEST_DELAY_MS]));
    const faults: Record<string, Switches> = {
      'request dropped': { drop: 'request' },
      'answer dropped': { drop: 'answer' },
      'request delayed': { delayMs: slowMs },
      'answer delayed': { answerDelayMs: slowMs },
      'request doubled': { doubleAfterMs: slowMs },
      '502 before the server': { fail: 'before' },
      '502 after the server': { fail: 'after' },
      ...(items && { 'server died before its commit': { crash: true } }),
    };
    const [name, fault] = dice.pick(Object.entries(faults));
    this.note(name);
    return { ...usual, ...fault };
  }
}
