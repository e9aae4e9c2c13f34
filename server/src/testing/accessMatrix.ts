import { expect } from 'vitest';
import { CALLERS, type CallerKind, type StaffedShop } from './staffedShop';

export type Outcomes = Record<CallerKind, string>;

const NO = 'FORBIDDEN';

/** Whoever is not named is refused. For the other business, `ok` means that it acted on its own books and none of ours. */
export function outcomes(named: Partial<Outcomes>): Outcomes {
  const staff = { manager: NO, cashier: NO, otherBranchManager: NO, otherBranchCashier: NO };
  const outsiders = { removedMember: 'MEMBER_REMOVED', otherBusiness: 'NOT_FOUND', nobody: 'UNAUTHENTICATED' };
  return { owner: 'ok', ...staff, ...outsiders, ...named };
}

export const forAll = (outcome: string): Outcomes =>
  Object.fromEntries(CALLERS.map((caller) => [caller, outcome])) as Outcomes;

export const OUR_OWNER = outcomes({});
export const ANY_OWNER = outcomes({ otherBusiness: 'ok' });
export const OUR_MANAGER = outcomes({ manager: 'ok' });
/** The record is the cashier's own. */
export const ITS_AUTHOR = outcomes({ cashier: 'ok' });
export const OUR_BRANCH = outcomes({ manager: 'ok', cashier: 'ok' });
export const OUR_STAFF = { ...OUR_BRANCH, otherBranchManager: 'ok', otherBranchCashier: 'ok' };
export const ANY_MEMBER = { ...OUR_STAFF, otherBusiness: 'ok' };

async function booksOf({ callers }: StaffedShop): Promise<object> {
  // A removed member's commands are kept for the owner, and that is all that they change.
  const { rejections: _kept, ...books } = (await callers.owner.pull()).changes;
  return books;
}

type Attempt = (shop: StaffedShop, caller: CallerKind) => Promise<{ outcome: string; answer: string }>;

/** Tries every caller, the least trusted first. Whoever is refused, or is not of this business, must change nothing. */
export async function tryCallers(
  openShop: () => Promise<StaffedShop>,
  attempt: Attempt,
  readOnly = false,
): Promise<Partial<Outcomes>> {
  const results: Partial<Outcomes> = {};
  let shop: StaffedShop | undefined;
  let before: object | undefined;
  for (const caller of [...CALLERS].reverse()) {
    shop ??= await openShop();
    before ??= await booksOf(shop);
    const { outcome, answer } = await attempt(shop, caller);
    results[caller] = outcome;
    if (caller === 'otherBusiness' || caller === 'nobody') expect(answer).not.toContain(shop.businessId);
    if (outcome !== 'ok' || caller === 'otherBusiness') expect(await booksOf(shop)).toEqual(before);
    else if (!readOnly) shop = before = undefined;
  }
  return results;
}
