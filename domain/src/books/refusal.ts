import type { Facts } from '../models';

/** Every way the rules say no, with the sentence that API clients get. The app has its own translations. */
export const REFUSALS = {
  INVALID: 'The command is not valid',
  FORBIDDEN: 'This user may not do that',
  NOT_FOUND: 'This business has no such record',
  ALREADY_EXISTS: 'A record with this id already exists',
  ALREADY_VOIDED: 'It was already voided or reversed',
  NOT_ENOUGH_STOCK: 'Not enough stock',
  CARCASS_EXCEEDS_LIVE: 'The carcass weighs more than the live animal',
  CUTS_EXCEED_CARCASS: 'The cuts weigh more than the carcass',
  BY_PRODUCTS_EXCEED_LIVE: 'The by-products weigh more than the live weight less the carcass',
  NO_OPEN_SHIFT: 'Open a shift first',
  SHIFT_ALREADY_OPEN: 'This user already has an open shift in this branch',
  SHIFT_CLOSED: 'The shift is closed',
  NOTE_REQUIRED: 'A note is required',
  AMOUNT_MISMATCH: 'The amounts do not add up',
  PRICE_ABOVE_LIST: 'The price is above the list price',
  DISCOUNT_TOO_HIGH: 'The discount is more than a cashier may give',
  APPROVAL_INVALID: 'The approval is not for this sale, or whoever gave it may no longer approve',
  PRICE_CHANGED: 'The list price has changed',
  PRODUCT_ARCHIVED: 'The product is archived',
  PRODUCT_IN_USE: 'The product is used by other records',
  CUSTOMER_REQUIRED: 'Credit needs a customer',
  HAS_RETURNS: 'Part of this sale was already returned',
  RETURN_EXCEEDS_SALE: 'That is more than is left of the sale',
  REFUND_CHANGED: 'The refund should be split another way',
  EXCEEDS_ADVANCE: "That is more than the customer's advance",
  PLU_IN_USE: 'Another product on sale has that scale item number',
  BARCODE_IN_USE: 'Another product on sale has that barcode',
  NOT_STOCKED: 'This product has no stock of its own',
  ALREADY_STOCKED: 'This product has had stock in this branch',
  CREDIT_LIMIT: "That would pass the customer's credit limit",
  ORDER_CLOSED: 'The order was already collected or cancelled',
  EXCEEDS_DEPOSIT: "That is more than is left of the order's deposits",
  NOT_ENOUGH_HEAD: 'The lot has fewer animals left',
  BEFORE_LOT: 'The lot was bought on a later day',
  LOT_IN_USE: 'Animals have already left this lot',
  VAT_CHANGED: 'The VAT rate has changed',
  PERIOD_CLOSED: 'The books are closed for that day',
  EMAIL_IN_USE: 'That address already belongs to a business',
  MEMBER_REMOVED: 'This user was removed from the business',
  DISCARDED: 'The owner discarded this command',
  INTERNAL: 'The server could not process this command',
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export interface Refusal {
  code: RefusalCode;
  details: Facts;
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Ends the rule that is running. `decide` turns it into an outcome with nothing written. */
export function refuse(code: RefusalCode, details: Facts = {}): never {
  throw new Refused({ code, details });
}

export type InvalidReason =
  | 'overLimit'
  | 'inFuture'
  | 'missing'
  | 'notCounted'
  | 'repeated'
  | 'piecesNeeded'
  | 'piecesUnwanted'
  | 'vatOverAmount'
  | 'badSource'
  | 'isSource'
  | 'notWithLot'
  | 'tooOld'
  | 'onlyForPayOut'
  | 'sameBranch'
  | 'otherBranch'
  | 'lastingOwner'
  | 'onlyWhenCreating';

export function refuseField(field: string, reason: InvalidReason): never {
  refuse('INVALID', { field, reason });
}

/** For a field that an edit may leave out, and a new record may not. */
export function required<Value>(field: string, value: Value | undefined): Value {
  return value ?? refuseField(field, 'missing');
}

export function requireDistinct(field: string, values: string[]): void {
  if (new Set(values).size < values.length) refuseField(field, 'repeated');
}
