import type { AlertRefType } from './alert';
import type { Stamp } from './common';

export const PAY_OUT_DESTINATIONS = ['safe', 'bank', 'owner', 'supplier'] as const;
export type PayOutDestination = (typeof PAY_OUT_DESTINATIONS)[number];

/** Something that staff recorded and only the owner can vouch for. It bears the stamp of that record. */
export interface Confirmation extends Stamp {
  /** `<refId>:<refType>` */
  id: string;
  branchId: string;
  kind: PayOutDestination | 'transfer' | 'newCustomer';
  refType: AlertRefType;
  refId: string;
  shiftId: string | null;
  customerId: string | null;
  amountMinor: number;
  /** A pay-out's reason, which for a supplier is their name. */
  reason: string;
  /** It is `withdrawn` once its record is undone. */
  status: 'open' | 'confirmed' | 'missing' | 'withdrawn';
  answeredAt: string | null;
  /** Whom a pay-out was booked to. */
  supplierId: string | null;
}
