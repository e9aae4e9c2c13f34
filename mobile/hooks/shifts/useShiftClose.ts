import { countVariance, exceedsVarianceLimit, fields, type Shift, type Write } from '@butcher/domain';
import { useCallback, useState } from 'react';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import type { SaveResult } from '@/services/sync/syncEngine';
import { readCount, type ReadCount, type TypedCount } from '@/utils/cashCount';
import { describeIssue } from '@/utils/formFields';
import { useDraft } from '../core/useDraft';
import { useShop } from '../core/useShop';
import { useBlindCount } from './useBlindCount';

export interface CountDraft extends TypedCount {
  note: string;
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
  /** Shows what is wrong, or returns true. */
  validate(): boolean;
  seal(): void;
  save(): Promise<SaveResult>;
}

/** A count in progress. It survives a restart. */
export function useShiftClose(shift: Shift, lookedUp: Write[] | undefined): ShiftClose {
  const { formats, settings } = useShop();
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
      return !count.error && (concealed || !noteFault);
    },
    seal() {
      setTried(false);
      change({ sealed: true, firstVarianceMinor: firstVarianceMinor ?? varianceMinor });
    },
    async save() {
      if (countedCashMinor === null) return { ok: false, failure: { code: 'INVALID' } };
      const close = { id: shift.id, countedCashMinor, denominations, closeNote: note, firstVarianceMinor };
      const result = await saveCommand('shift.close', close, lookedUp);
      if (result.ok) setDraft(null);
      return result;
    },
  };
}
