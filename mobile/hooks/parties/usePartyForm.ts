import { fields, searchKey, westernDigits, type Customer, type Party } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { isolate, leftToRight } from '@/utils/format';
import { blankOr, typedNumber } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { doubt } from '../core/useQuestion';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export type PartyKind = 'supplier' | 'customer';
export type TypedParty = Record<'name' | 'phone' | 'openingBalanceMinor' | 'creditLimitMinor' | 'reason', string> &
  Record<'opensInAdvance' | 'archived', boolean>;

const plainName = (name: string): string => searchKey(name).replace(/\s/g, '');
const plainPhone = (phone: string | null): string => (phone ?? '').replace(/\D/g, '');

/** Edits `start` if it has an id, and otherwise adds a supplier or customer that begins with its name. */
export function usePartyForm(
  kind: PartyKind,
  start: Partial<Customer>,
  onSaved: (id: string) => void,
): SavingForm<TypedParty> {
  const { t } = useTranslation();
  const { formats } = useShop();
  const newId = useNewId();
  const [
    { id = newId, name = '', phone, archived = false, openingBalanceMinor: openedWithMinor = 0, creditLimitMinor },
  ] = useState(start);
  const parties: Party[] = useRows(`${kind}s`);

  return useSavingForm({
    schema: z
      .object({
        name: fields.name,
        phone: fields.phone.transform(westernDigits),
        archived: z.boolean(),
        openingBalanceMinor: blankOr(typedNumber(formats.decimals, fields.money)),
        creditLimitMinor: blankOr(typedNumber(formats.decimals, fields.money)),
        opensInAdvance: z.boolean(),
        reason: fields.note,
      })
      .transform(({ openingBalanceMinor: amount, opensInAdvance, ...party }) => ({
        ...party,
        openingMinor: opensInAdvance ? 0 - (amount ?? 0) : (amount ?? 0),
      }))
      .refine(({ openingMinor, reason }) => !start.id || openingMinor === openedWithMinor || reason, {
        path: ['reason'],
        message: t('fieldErrors.empty'),
      }),
    defaults: {
      ...{ name, phone: phone ?? '', archived, reason: '', opensInAdvance: openedWithMinor < 0 },
      creditLimitMinor: typeof creditLimitMinor === 'number' ? formats.amountText(creditLimitMinor) : '',
      openingBalanceMinor: openedWithMinor ? formats.amountText(Math.abs(openedWithMinor)) : '',
    },
    async save({ openingMinor, reason, ...typed }, ask, wasEdited) {
      const sent: Partial<typeof typed> = start.id ? editedOnly(typed, wasEdited) : typed;
      const twin = parties
        .filter((other) => other.id !== id && !other.archived)
        .find(
          (other) =>
            (sent.name && plainName(other.name) === plainName(sent.name)) ||
            (plainPhone(other.phone) && plainPhone(other.phone) === plainPhone(sent.phone ?? '')),
        );
      if (twin) {
        const known = [isolate(twin.name), twin.phone && leftToRight(twin.phone)].filter(Boolean).join(' · ');
        await ask(doubt(t('parties.twin', { known }), t('parties.someoneElse')));
      }
      const opening = openingMinor !== openedWithMinor && { openingBalanceMinor: openingMinor, reason };
      return saveCommand(`${kind}.save`, { id, ...sent, ...opening });
    },
    onSaved: () => onSaved(id),
  });
}
