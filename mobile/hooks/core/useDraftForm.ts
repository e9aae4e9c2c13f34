import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { SaveResult } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import { useDraftStore } from '@/stores/draftStore';
import type { Ask } from './useQuestion';
import { useSavingForm, type SavingForm } from './useSavingForm';

interface DraftFormOptions<Typed, Parsed> {
  draftName: string;
  /** Where the record will be once saved. */
  collection: 'batches' | 'conversions' | 'purchases' | 'lots' | 'takes' | 'vanLoads';
  schema: z.ZodType<Parsed, Typed>;
  fresh(): Typed;
  /** Brings a draft in line with what has changed since it was left. */
  refresh?(draft: Typed): Typed;
  save(values: Parsed, ask: Ask): Promise<SaveResult>;
  onSaved(id: string): void;
}

export type DraftForm<Typed extends FieldValues> = SavingForm<Typed> & {
  /** It opened on what was typed earlier. */
  resumed: boolean;
  discard(): void;
};

/** A form that is written to disk as it is typed. It does not read its own draft back, so typing redraws nothing. */
export function useDraftForm<Typed extends { id: string }, Parsed extends { id: string }>({
  draftName,
  collection,
  schema,
  fresh,
  refresh = (draft) => draft,
  save,
  onSaved,
}: DraftFormOptions<Typed, Parsed>): DraftForm<Typed> {
  const [{ defaults, resumed }] = useState(() => {
    const draft = useDraftStore.getState()[draftName] as Typed | null | undefined;
    // The app may have been killed between saving the record and clearing its draft.
    const unsaved = draft && !useBooksStore.getState().books?.tables[collection].rows.has(draft.id);
    return {
      defaults: (unsaved ? refresh({ ...fresh(), ...draft }) : fresh()) as DefaultValues<Typed>,
      resumed: !!unsaved,
    };
  });
  const discard = (): void => useDraftStore.setState({ [draftName]: null });
  const form = useSavingForm({
    schema,
    defaults,
    save,
    onSaved({ id }) {
      discard();
      onSaved(id);
    },
  });

  const { subscribe, getValues, wasSaved } = form;
  useEffect(() => {
    let written = JSON.stringify(defaults);
    function write(): void {
      // The form changes its values in place, and also reports when nothing has changed.
      const text = JSON.stringify(getValues());
      if (text === written || wasSaved.current) return;
      written = text;
      useDraftStore.setState({ [draftName]: JSON.parse(text) as unknown });
    }
    // A timer lets the key be drawn first, and unlike a frame it also comes while the app is hidden.
    return subscribe({ formState: { values: true }, callback: () => void setTimeout(write) });
  }, [subscribe, getValues, wasSaved, defaults, draftName]);

  return { ...form, resumed, discard };
}
