import { LIMITS, type PushItem, type PushResult, type RepeatableCommand } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { newId } from '../device/newId';
import type { Failure, SaveResult } from '../sync/syncEngine';
import { request } from './http';
import { saveCommand, shopTime, syncNow } from './openBooks';

/** Resolves to how many the server has answered for, and the first refusal among them. */
async function pushDirectly(commands: RepeatableCommand[]): Promise<{ answered: number; refusal?: Failure }> {
  let answered = 0;
  let refusal: Failure | undefined;
  while (answered < commands.length) {
    const items = commands
      .slice(answered, answered + LIMITS.pushItems)
      .map((command): PushItem => ({ clientId: newId(), at: shopTime(), offline: false, ...command }));
    const answer = await request<{ results: PushResult[] }>({
      method: 'POST',
      url: '/sync/push',
      data: { items },
    }).catch(() => null);
    if (!answer) break;
    answered += items.length;
    refusal ??= answer.results.find((result) => result.status === 'rejected')?.error;
  }
  return { answered, refusal };
}

/**
 * Saves a table's worth of commands without waiting for the server after each. What the server does not answer for
 * goes through the queue like any other command, which is why they must be safe to book twice.
 */
export async function saveTogether(commands: RepeatableCommand[]): Promise<SaveResult> {
  const { reachable, pendingCount } = useBooksStore.getState().books ?? {};
  // They must not overtake what is already waiting.
  const { answered, refusal } = await pushDirectly(reachable && !pendingCount ? commands : []);
  const shown = answered > 0 && (await syncNow());
  if (refusal) return { ok: false, failure: refusal };

  // Without that pull the phone would not show them, so they are queued too.
  for (const { type, payload } of commands.slice(shown ? answered : 0)) {
    const result = await saveCommand(type, payload);
    if (!result.ok) return result;
  }
  return { ok: true };
}
