import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';
import type { PinLock } from '@/stores/sessionStore';
import { changePerson, personWith } from './people';

export const PIN_LENGTH = 4;

/** A cheap phone must answer at once. So few digits are kept safe by the secure store and the waits, not by more rounds. */
const ROUNDS = 1000;
const FREE_TRIES = 3;
const FIRST_WAIT_MS = 10_000;
const LONGEST_WAIT_MS = 60 * 60_000;

const hashOf = (pin: string, salt: string): string => bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS }));

export function lockWith(pin: string): PinLock {
  const salt = randomUUID();
  return { salt, hash: hashOf(pin, salt), wrongTries: 0 };
}

// Waits go by time that has really passed, since anyone can set the phone's clock. A restart begins a wait again.
const startedAt = performance.now();
const lastWrongAt = new Map<string, number>();

export function waitLeftMs(userId: string): number {
  const wrongTries = personWith(userId)?.pin?.wrongTries ?? 0;
  if (wrongTries < FREE_TRIES) return 0;
  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
  return Math.max((lastWrongAt.get(userId) ?? startedAt) + waitMs - performance.now(), 0);
}

/** The try is counted before it is judged, so that killing the app gains nothing. */
export function tryPin(userId: string, typed: string): boolean {
  const pin = personWith(userId)?.pin;
  if (!pin || waitLeftMs(userId) > 0) return false;
  changePerson(userId, { pin: { ...pin, wrongTries: pin.wrongTries + 1 } });
  lastWrongAt.set(userId, performance.now());
  if (hashOf(typed, pin.salt) !== pin.hash) return false;
  changePerson(userId, { pin: { ...pin, wrongTries: 0 } });
  return true;
}
