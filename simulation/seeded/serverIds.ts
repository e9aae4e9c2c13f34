// The simulation's bundle gives the server these in place of random ids. An id decides which part of a local copy
// holds its row, and so how many writes a pull takes: without them no seed would replay.
import { Dice } from '../../bench/shop/dice';

export * from 'node:crypto';

let dice = new Dice('');

export function reseedServerIds(seed: number): void {
  dice = new Dice(`server ${seed}`);
}

export const randomUUID = (): string => dice.id();
export const randomBytes = (size: number): Buffer => Buffer.from(dice.id() + dice.id()).subarray(0, size);
export const v7 = randomUUID;
