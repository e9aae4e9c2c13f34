import { fields, westernDigits, type Party } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { blankOr, typedNumber } from '@/utils/formFields';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export type PartyKind = 'supplier' | 'customer';
export type TypedParty = { name: string; phone: string; openingBalanceMinor: string; opensInAdvance: boolean };

/** Edits `start` if it has an id, and otherwise adds a supplier or customer that begins with its name. */
export function usePartyForm(
  kind: PartyKind,
  start: Partial<Party>,
  onSaved: (id: string) => void,
): SavingForm<TypedParty> {
  const { decimals } = useShop().formats;
  const newId = useNewId();
  const { id = newId } = start;
  return useSavingForm({
    schema: z.object({
      name: fields.name,
      phone: fields.phone.transform(westernDigits),
      openingBalanceMinor: blankOr(typedNumber(decimals, fields.money)),
      opensInAdvance: z.boolean(),
    }),
    defaults: { name: start.name ?? '', phone: start.phone ?? '', openingBalanceMinor: '', opensInAdvance: false },
    save: ({ name, phone, openingBalanceMinor: amount, opensInAdvance }) =>
      saveCommand(`${kind}.save`, {
        id,
        name,
        phone,
        openingBalanceMinor: amount ? (opensInAdvance ? -amount : amount) : undefined,
      }),
    onSaved: () => onSaved(id),
  });
}
