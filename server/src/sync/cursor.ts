import { RECENT_COMMANDS, type Actor } from '@butcher/domain';
import { sha256 } from '../sha256';

/** Further behind than this, a fresh copy is less to send than the changes. */
const MAX_VERSIONS_BEHIND = 20_000;

export interface Position {
  /** What the copy was made for: the business, its epoch, and the caller's role and branches. */
  scope: string;
  version: number;
  /** During a reset, the version up to which only standing and open rows are sent. */
  resetFloor: number | null;
}

export function writeCursor({ scope, version, resetFloor }: Position): string {
  return [scope, version, ...(resetFloor === null ? [] : [resetFloor])].join('.');
}

/** Where a pull starts. A cursor that cannot be continued starts a reset. */
export function readCursor(
  cursor: string | undefined,
  actor: Actor,
  head: { version: number; epoch: number },
): Position & { resetBegins: boolean } {
  const scope = sha256(
    [actor.businessId, head.epoch, actor.userId, actor.role, ...[...actor.branchIds].sort()].join(),
  ).slice(0, 16);
  const [, cursorScope, versionText, floorText] = /^(\w+)\.(\d{1,15})(?:\.(\d{1,15}))?$/.exec(cursor ?? '') ?? [];
  const version = Number(versionText);
  const resetFloor = floorText ? Number(floorText) : null;
  const behind = head.version - Math.max(version, resetFloor ?? 0);
  if (cursorScope === scope && behind >= 0 && behind <= MAX_VERSIONS_BEHIND)
    return { scope, version, resetFloor, resetBegins: false };
  return { scope, version: 0, resetFloor: Math.max(head.version - RECENT_COMMANDS, 0), resetBegins: true };
}
