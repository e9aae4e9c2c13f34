import { fields, likelyHanded, roundToCashStep, type Settlement } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blankOr, typedNumber } from '@/utils/formFields';
import { useFailureText } from '../core/useFailureText';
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
  transfer: TypedAmount;
  /** Banknotes to offer as one tap. */
  suggestions: number[];
  /** Null while the figures do not pay for the basket. */
  settlement: Settlement | null;
  isDirty: boolean;
  error: string | null;
  busy: boolean;
  submit(): Promise<void>;
}

/** Cash with change, card, transfer and credit, in any mix. The outcome is worked out as the cashier types. */
export function useTenderEntry(till: Till, onDone: () => void): TenderEntry {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const failureText = useFailureText();
  const [typed, setTyped] = useState({ handed: '', card: '', transfer: '' });
  const [submitted, setSubmitted] = useState(false);

  const schema = blankOr(typedNumber(formats.decimals, fields.money));
  const read = {
    handed: schema.safeParse(typed.handed),
    card: schema.safeParse(typed.card),
    transfer: schema.safeParse(typed.transfer),
  };
  const field = (name: keyof typeof typed): TypedAmount => ({
    value: typed[name],
    onChangeText: (text) => setTyped({ ...typed, [name]: text }),
    error: read[name].error?.issues[0]?.message,
  });
  const [cardMinor, transferMinor] = [read.card.data ?? 0, read.transfer.data ?? 0];
  const offer = { cardMinor, transferMinor, handedMinor: read.handed.data, restOnCredit: !!till.customer };
  const outcome = Object.values(read).every(({ success }) => success) && till.settleWith(offer);
  const settlement = outcome && outcome.ok ? outcome : null;
  const fault = outcome && !outcome.ok && t(`payment.${outcome.fault}`, { amount: formats.amount(outcome.byMinor) });
  const cashDueMinor = roundToCashStep(till.dueMinor - cardMinor - transferMinor, settings.cashStepMinor);

  async function submit(): Promise<void> {
    setSubmitted(true);
    // What is wrong with a line is put right at the till.
    if (!till.review() || (settlement && (await till.pay(settlement)))) onDone();
  }

  return {
    handed: field('handed'),
    card: field('card'),
    transfer: field('transfer'),
    suggestions: cashDueMinor > 0 ? likelyHanded(cashDueMinor) : [],
    settlement,
    isDirty: Object.values(typed).some(Boolean),
    error: (submitted && fault) || (till.refusal && failureText(till.refusal)),
    busy: till.busy,
    submit,
  };
}
