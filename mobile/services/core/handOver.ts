import { secureStorage } from '../device/secureStorage';
import { readStored } from '../sync/storedJson';
import type { SaveResult } from '../sync/syncEngine';

/** A drawer that was counted on this phone, and waits for the next shift. */
export interface HandOver {
  previousShiftId: string;
  nextShiftId: string;
  leftMinor: number;
  fromName: string;
}

const keyOf = (branchId: string): string => `handOver.${branchId}`;

export const waitingHandOver = (branchId: string): HandOver | null => readStored(secureStorage.get(keyOf(branchId)));

async function store(branchId: string, handOver: HandOver | null): Promise<void> {
  if (handOver) secureStorage.set(keyOf(branchId), JSON.stringify(handOver));
  else await secureStorage.remove(keyOf(branchId));
}

/** Stores what waits before saving the shift, so that a kill in between cannot offer one drawer twice. A refusal puts it back. */
export async function saveWithHandOver(
  branchId: string,
  handOver: HandOver | null,
  save: () => Promise<SaveResult>,
): Promise<SaveResult> {
  const before = waitingHandOver(branchId);
  await store(branchId, handOver);
  const result = await save();
  if (!result.ok) await store(branchId, before);
  return result;
}
