import type { Product } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SaveResult } from '@/services/sync/syncEngine';
import { describeIssue } from '@/utils/formFields';
import { useDraft } from '../core/useDraft';
import { useQuestion, type Ask } from '../core/useQuestion';
import { useSave } from '../core/useSave';
import type { FormProgress } from '../core/useSavingForm';

/** What is typed, by each cell's key. A cell that is blank is left out. */
export type TypedCells = Record<string, string | undefined>;

/** Reads one cell. If that fails, the table marks the cell and saves nothing. */
export type ReadCell = <Value>(key: string, schema: z.ZodType<Value, string>) => Value;

export interface TypedTable extends Pick<FormProgress, 'submit' | 'busy' | 'error' | 'question' | 'isDirty'> {
  cells: TypedCells;
  errors: TypedCells;
  /** It opened on what was typed earlier. */
  resumed: boolean;
  type(cells: TypedCells): void;
  discard(): void;
}

interface TypedTableOptions<Entry> {
  draftName: string;
  /** What there is to save. */
  entries(cells: TypedCells, read: ReadCell): Entry[];
  /** Shown when that is nothing. */
  nothingTyped: string;
  save(entries: Entry[], ask: Ask): Promise<SaveResult>;
  onSaved(): void;
}

const BLANK: TypedCells = {};

const overwrite = (cells: TypedCells | null, changes: TypedCells): TypedCells =>
  Object.fromEntries(Object.entries({ ...cells, ...changes }).filter(([, text]) => text));

/** A form with a row for each of maybe thousands of products. It holds only what is typed, and keeps that as a draft. */
export function useTypedTable<Entry>({
  draftName,
  entries,
  nothingTyped,
  save,
  onSaved,
}: TypedTableOptions<Entry>): TypedTable {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft<TypedCells>(draftName);
  const cells = draft ?? BLANK;
  const isDirty = Object.keys(cells).length > 0;
  const [resumed] = useState(isDirty);
  const [errors, setErrors] = useState(BLANK);
  const [isEmpty, setIsEmpty] = useState(false);
  const { run, busy, error } = useSave();
  const { question, ask } = useQuestion();

  function type(changes: TypedCells): void {
    setDraft((current) => overwrite(current, changes));
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([key]) => !(key in changes))));
    setIsEmpty(false);
  }

  async function submit(): Promise<void> {
    const found: TypedCells = {};
    const read = entries(cells, (key, schema) => {
      const parsed = schema.safeParse(cells[key] ?? '', { error: describeIssue });
      if (parsed.success) return parsed.data;
      found[key] = parsed.error.issues[0]?.message;
      return z.NEVER;
    });
    setErrors(found);
    setIsEmpty(read.length === 0);
    if (Object.keys(found).length > 0 || read.length === 0 || !(await run(() => save(read, ask)))) return;
    setDraft(null);
    onSaved();
  }

  const fault = Object.keys(errors).length > 0 ? t('fieldErrors.checkFields') : isEmpty ? nothingTyped : null;
  return {
    cells,
    errors,
    resumed,
    isDirty,
    type,
    discard: () => setDraft(null),
    submit,
    busy,
    error: fault ?? error,
    question,
  };
}

/** With the unit, so that 20 typed as kilograms cannot become 20 pieces. */
export function cellKey(column: 'price' | 'qty' | 'cost', { id, unit }: Pick<Product, 'id' | 'unit'>): string {
  return `${column} ${id} ${unit}`;
}
