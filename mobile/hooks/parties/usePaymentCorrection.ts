import { fields, type Write } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';
import { partyIdOf, type PartyEntry } from './useParties';

export function entryAsWrite(row: PartyEntry): Write {
  return 'supplierId' in row ? { collection: 'supplierEntries', row } : { collection: 'customerEntries', row };
}

/** Puts a payment in another account, or changes its amount. It keeps its date, its method and its drawer. */
export function usePaymentCorrection(
  entry: PartyEntry,
  lookedUp: Write[],
  onSaved: () => void,
): SavingForm<Record<'partyId' | 'amountMinor' | 'voidReason', string>> {
  const { t } = useTranslation();
  const { formats } = useShop();
  const id = useNewId();
  const { id: replacesId, date, createdAt: happenedAt, shiftId, method } = entry;
  const wasPartyId = partyIdOf(entry);
  return useSavingForm({
    schema: z
      .object({
        partyId: fields.id,
        amountMinor: typedNumber(formats.decimals, fields.positiveMoney),
        voidReason: fields.reason,
      })
      .refine(({ partyId, amountMinor }) => partyId !== wasPartyId || amountMinor !== entry.amountMinor, {
        path: ['amountMinor'],
        message: t('parties.nothingChanged'),
      }),
    defaults: { partyId: wasPartyId, amountMinor: formats.amountText(entry.amountMinor), voidReason: '' },
    save({ partyId, ...values }) {
      const payment = { id, replacesId, shiftId, method: method ?? 'cash', ...values };
      return 'supplierId' in entry
        ? saveCommand('supplier.pay', { ...payment, supplierId: partyId, date }, lookedUp)
        : saveCommand('customer.repay', { ...payment, customerId: partyId, happenedAt }, lookedUp);
    },
    onSaved,
  });
}
