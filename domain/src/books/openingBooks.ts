import { z } from 'zod';
import { isCurrency } from '../money/currency';
import { nameFromEmail } from '../team/memberName';
import { defaultSettings } from '../team/settingsRules';
import { isTimeZone } from '../time/businessDay';
import type { Write } from './collections';
import { fields } from './fields';

export const businessSetupSchema = z.object({
  name: fields.name,
  currency: z.string().trim().toUpperCase().refine(isCurrency, 'Not an ISO 4217 currency code'),
  timeZone: z.string().trim().max(64).refine(isTimeZone, 'Not an IANA time zone'),
  branchName: fields.name,
  ownerName: fields.name.optional(),
});
export type BusinessSetup = z.output<typeof businessSetupSchema>;

interface Founding {
  businessId: string;
  branchId: string;
  userId: string;
  email: string;
  now: string;
}

/** The rows that a new business starts with. */
export function openingBooks({ branchName, ownerName, ...business }: BusinessSetup, founding: Founding): Write[] {
  const { businessId, branchId, userId, email, now } = founding;
  return [
    {
      collection: 'business',
      row: { id: businessId, ...business, ownerId: userId, createdAt: now, deletionRequestedAt: null, amendments: [] },
    },
    { collection: 'settings', row: defaultSettings(businessId, business.currency) },
    { collection: 'branches', row: { id: branchId, name: branchName, address: null, phone: null, archived: false } },
    { collection: 'saleCounters', row: { id: branchId, lastNumber: 0 } },
    {
      collection: 'members',
      row: {
        id: userId,
        userId,
        name: ownerName ?? nameFromEmail(email),
        email,
        role: 'owner',
        branchIds: [],
        status: 'active',
        invitedAt: now,
        joinedAt: null,
        removedAt: null,
        formerBranches: [],
        managerUntil: null,
      },
    },
  ];
}
