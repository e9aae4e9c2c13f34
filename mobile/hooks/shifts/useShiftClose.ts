import {
  cashlessChecks,
  countVariance,
  exceedsVarianceLimit,
  fields,
  type CashlessCheck,
  type Shift,
  type Write,
} from '@butcher/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveWithHandOver } from '@/services/core/handOver';
import { saveCommand } from '@/services/core/openBooks';
import { lockPhone } from '@/services/core/session';
import { newId } from '@/services/device/newId';
import type { SaveResult } from '@/services/sync/syncEngine';
import { readCount, type ReadCount, type TypedCount } from '@/utils/cashCount';
import { blankOr, describeIssue, typedNumber } from '@/utils/formFields';
import { useDraft } from '../core/useDraft';
import { usePersonName, useShop } from '../core/useShop';
import { keepUnsentBaskets, unsentBaskets } from './useBasketWatch';
import { useBlindCount } from './useBlindCount';

export interface CountDraft extends TypedCount {
  note: string;
  toSafe?: string;
  terminalMinor?: string;
  transfersMinor?: string;
  /** A blind count has been handed in, and cannot be typed over. */
  sealed: boolean;
  /** Kept through any recount, for the owner to see. */
  firstVarianceMinor: number | null;
}

const NO_COUNT: CountDraft = {
  mode: 'total',
  total: '',
  pieces: {},
  note: '',
  sealed: false,
  firstVarianceMinor: null,
};

export interface ShiftClose {
  draft: CountDraft;
  change(changes: Partial<CountDraft>): void;
  /** The same function at every draw. */
  typePieces(valueMinor: number, typed: string): void;
  count: ReadCount;
  countError: string | undefined;
  /** The expected cash must not show yet. */
  concealed: boolean;
  /** Null while it is concealed or there is no count. */
  varianceMinor: number | null;
  /** Why a note is needed, if it is. */
  noteReason: string | undefined;
  noteError: string | undefined;
  /** Null while the count or what goes to the safe cannot be read. */
  leftMinor: number | null;
  toSafeError: string | undefined;
  /** Only the ways to pay that this shift used. */
  cashless: (CashlessCheck & { error: string | undefined })[];
  /** Shows what is wrong, or returns true. */
  validate(): boolean;
  seal(): void;
  save(): Promise<SaveResult>;
  /** Closes the shift, and asks the next person for their PIN. */
  handOverTo(userId: string): Promise<SaveResult>;
}

/** A count in progress. It survives a restart. */
export function useShiftClose(shift: Shift, lookedUp: Write[] | undefined): ShiftClose {
  const { t } = useTranslation();
  const { formats, settings } = useShop();
  const personName = usePersonName();
  const isBlind = useBlindCount();
  const [stored, setDraft] = useDraft<CountDraft>(`count/${shift.id}`);
  const [tried, setTried] = useState(false);
  const draft = stored ?? NO_COUNT;
  const { note, firstVarianceMinor } = draft;
  const change = (changes: Partial<CountDraft>): void =>
    setDraft((current) => ({ ...(current ?? NO_COUNT), ...changes }));

  const typePieces = useCallback(
    (valueMinor: number, typed: string) =>
      setDraft((current) => ({ ...(current ?? NO_COUNT), pieces: { ...current?.pieces, [valueMinor]: typed } })),
    [setDraft],
  );

  const count = readCount(draft, formats.decimals);
  const { countedCashMinor, denominations } = count;
  const concealed = isBlind(shift) && !draft.sealed;
  const varianceMinor = countedCashMinor === null ? null : countVariance(shift, countedCashMinor);

  const toSafe = blankOr(typedNumber(formats.decimals, fields.money))
    .refine((minor) => !minor || countedCashMinor === null || minor <= countedCashMinor, t('handOver.moreThanCounted'))
    .safeParse(draft.toSafe ?? '');
  const toSafeMinor = toSafe.data ?? 0;
  const leftMinor = countedCashMinor !== null && toSafe.success ? countedCashMinor - toSafeMinor : null;

  const cashless = cashlessChecks(shift)
    .filter(({ rungMinor }) => rungMinor !== 0)
    .map((check) => {
      const typed = blankOr(typedNumber(formats.decimals, fields.money)).safeParse(draft[check.field] ?? '');
      return { ...check, foundMinor: typed.data ?? null, error: typed.error?.issues[0]?.message };
    });

  async function save(nextShiftId?: string): Promise<SaveResult> {
    if (countedCashMinor === null) return { ok: false, failure: { code: 'INVALID' } };
    const counted = { id: shift.id, countedCashMinor, denominations, closeNote: note, firstVarianceMinor };
    const totals = Object.fromEntries(cashless.map(({ field, foundMinor }) => [field, foundMinor]));
    const baskets = unsentBaskets(shift.id);
    const result = await saveCommand(
      'shift.close',
      { ...counted, ...totals, baskets, toSafeMinor, nextShiftId },
      lookedUp,
    );
    if (result.ok) {
      setDraft(null);
      keepUnsentBaskets(shift.id, null);
    }
    return result;
  }

  async function handOverTo(userId: string): Promise<SaveResult> {
    const { id: previousShiftId, branchId, cashierId } = shift;
    const handOver = {
      previousShiftId,
      nextShiftId: newId(),
      leftMinor: leftMinor ?? 0,
      fromName: personName(cashierId),
    };
    const result = await saveWithHandOver(branchId, handOver, () => save(handOver.nextShiftId));
    if (result.ok) await lockPhone({ successor: { userId, branchId } });
    return result;
  }

  function reasonForNote(): string | undefined {
    if (concealed || varianceMinor === null) return undefined;
    if (firstVarianceMinor !== null && firstVarianceMinor !== varianceMinor) return t('closing.noteAfterRecount');
    if (!exceedsVarianceLimit(varianceMinor, settings.cashVarianceMinor)) return undefined;
    return t('closing.noteOverLimit', { limit: formats.amount(settings.cashVarianceMinor) });
  }
  const noteReason = reasonForNote();
  const noteFault =
    noteReason && !note.trim()
      ? noteReason
      : fields.note.safeParse(note, { error: describeIssue }).error?.issues[0]?.message;

  return {
    draft,
    change,
    typePieces,
    count,
    concealed,
    noteReason,
    varianceMinor: concealed ? null : varianceMinor,
    countError: tried ? count.error : undefined,
    noteError: tried ? noteFault : undefined,
    validate() {
      setTried(true);
      return !count.error && toSafe.success && cashless.every(({ error }) => !error) && (concealed || !noteFault);
    },
    seal() {
      setTried(false);
      change({ sealed: true, firstVarianceMinor: firstVarianceMinor ?? varianceMinor });
    },
    leftMinor,
    cashless,
    toSafeError: toSafe.error?.issues[0]?.message,
    save: () => save(),
    handOverTo,
  };
}
