import { fields, likelyHanded, roundToCashStep, settle, tenderedBy, type Settlement } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blankOr, typedNumber } from '@/utils/formFields';
import { useRow } from '../core/useBooks';
import { useShop } from '../core/useShop';
import type { Till } from './useTill';

interface TypedAmount {
  value: string;
  onChangeText(typed: string): void;
  error: string | undefined;
}

export interface TenderEntry {
  handed: TypedAmount;
  card: TypedAmount;
  customerId: string | null;
  setCustomerId(id: string | null): void;
  /** Banknotes to offer as one tap. */
  suggestions: number[];
  /** Null while the figures do not pay for the basket. */
  settlement: Settlement | null;
  /** What the sale will add to the customer's debt. */
  addedDebtMinor: number;
  isDirty: boolean;
  error: string | null;
  busy: boolean;
  submit(): Promise<void>;
}

/** Cash with change, card and credit, in any mix. The outcome is worked out as the cashier types. */
export function useTenderEntry(till: Till, onDone: () => void): TenderEntry {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const [typed, setTyped] = useState({ handed: '', card: '' });
  const [customerId, setCustomerId] = useState<string | null>(null);
  const [submitted, setSubmitted] = useState(false);
  // While the server is being asked, the customer's balance already holds this sale.
  const booked = useRow('sales', till.basket?.id);

  const schema = blankOr(typedNumber(formats.decimals, fields.money));
  const read = { handed: schema.safeParse(typed.handed), card: schema.safeParse(typed.card) };
  const field = (name: keyof typeof typed): TypedAmount => ({
    value: typed[name],
    onChangeText: (text) => setTyped({ ...typed, [name]: text }),
    error: read[name].error?.issues[0]?.message,
  });

  const offer = { cardMinor: read.card.data, handedMinor: read.handed.data, restOnCredit: customerId !== null };
  const outcome = read.handed.success && read.card.success && settle(till.totalMinor, offer, settings.cashStepMinor);
  const settlement = outcome && outcome.ok ? outcome : null;
  const fault = outcome && !outcome.ok && t(`payment.${outcome.fault}`, { amount: formats.amount(outcome.byMinor) });
  const cashDueMinor = roundToCashStep(till.totalMinor - (offer.cardMinor ?? 0), settings.cashStepMinor);

  async function submit(): Promise<void> {
    setSubmitted(true);
    // What is wrong with a line is put right at the till.
    if (!till.review()) return onDone();
    if (settlement && (await till.pay(settlement, customerId))) onDone();
  }

  return {
    handed: field('handed'),
    card: field('card'),
    customerId,
    setCustomerId,
    suggestions: cashDueMinor > 0 ? likelyHanded(cashDueMinor) : [],
    settlement,
    addedDebtMinor: settlement && !booked ? tenderedBy(settlement.tenders, 'credit') : 0,
    isDirty: !!(typed.handed || typed.card || customerId),
    error: submitted ? fault || till.error : null,
    busy: till.busy,
    submit,
  };
}
