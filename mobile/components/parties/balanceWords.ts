import { standingOf } from '@butcher/domain';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { i18n } from '@/locales';
import type { Tone } from '@/styles/tokens';
import type { Formats } from '@/utils/format';

const TONES = { debt: 'warning', advance: 'info', settled: 'success' } as const;

interface BalanceWords {
  /** Who owes whom. */
  label: string;
  tone: Tone;
  amountMinor: number;
  /** The label and the amount together. */
  sentence: string;
}

export function balanceWords(kind: PartyKind, balanceMinor: number, formats: Formats): BalanceWords {
  const { standing, amountMinor } = standingOf(balanceMinor);
  const label = i18n.t(`parties.${kind}.${standing}`);
  const sentence = amountMinor ? `${label} ${formats.money(amountMinor)}` : label;
  return { label, tone: TONES[standing], amountMinor, sentence };
}

/** Short enough for the till. */
export function customerBalance(balanceMinor: number, formats: Formats): string {
  return i18n.t(balanceMinor < 0 ? 'payment.inAdvance' : 'payment.owes', {
    amount: formats.amount(Math.abs(balanceMinor)),
  });
}
