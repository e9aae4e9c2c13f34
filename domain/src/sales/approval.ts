import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import type { ApprovalKey, PricedLine } from '../models';
import { can, worksIn } from '../team/permissions';

export const approvalSchema = z.object({
  keyId: fields.id,
  userId: fields.id,
  proof: z.hex().length(64),
  /** The credit that was approved too, even past the customer's limit. */
  creditMinor: fields.money.default(0),
});
export type Approval = z.output<typeof approvalSchema>;

/** What an approver agrees to. An approval fits no other sale, seller, customer, quantity or price. */
export interface ApprovedSale {
  id: string;
  sellerId: string;
  customerId?: string | null;
  lines: Pick<PricedLine, 'productId' | 'qty' | 'unitPriceMinor'>[];
}

export function approvedTerms({ id, sellerId, customerId = null, lines }: ApprovedSale): string {
  return JSON.stringify([
    id,
    sellerId,
    customerId,
    lines.map((line) => [line.productId, line.qty, line.unitPriceMinor]),
  ]);
}

export function approve(
  key: Pick<ApprovalKey, 'id' | 'userId' | 'secret'>,
  sale: ApprovedSale,
  creditMinor = 0,
): Approval {
  const proof = bytesToHex(hmac(sha256, utf8ToBytes(key.secret), utf8ToBytes(approvedTerms(sale) + creditMinor)));
  return { keyId: key.id, userId: key.userId, proof, creditMinor };
}

function isGenuine(
  draft: Draft,
  { keyId, userId, proof, creditMinor }: Approval,
  sale: ApprovedSale,
  branchId: string,
): boolean {
  const key = draft.get('approvalKeys', keyId);
  if (!key || key.withdrawn || key.userId !== userId || approve(key, sale, creditMinor).proof !== proof) return false;
  // Removing someone ends their keys, also if they are invited again.
  const approver = draft.books.members().find((member) => member.userId === userId && member.status === 'active');
  return !!approver && approver.invitedAt <= key.createdAt && can(approver, 'approve') && worksIn(approver, branchId);
}

/** Who approved the sale. If the approval no longer holds, the owner's retry of the rejected sale stands in for it. */
export function approverOf(draft: Draft, approval: Approval, sale: ApprovedSale, branchId: string): string {
  const { onPhone, retriedBy } = draft.circumstances;
  if (onPhone || isGenuine(draft, approval, sale, branchId)) return approval.userId;
  return retriedBy ?? refuse('APPROVAL_INVALID');
}
