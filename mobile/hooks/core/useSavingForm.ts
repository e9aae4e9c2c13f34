import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type RefObject } from 'react';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { SaveResult } from '@/services/sync/syncEngine';
import { describeIssue } from '@/utils/formFields';
import { useCrashRescue } from './useCrashRescue';
import { useQuestion, type Ask, type OpenQuestion } from './useQuestion';
import { useSave } from './useSave';

type WasEdited<Typed extends FieldValues> = (field: FieldPath<Typed>) => boolean;

export function editedOnly<Values extends object>(
  values: Values,
  wasEdited: (field: keyof Values) => boolean,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => wasEdited(field as keyof Values)),
  ) as Partial<Values>;
}

interface SavingFormOptions<Typed extends FieldValues, Parsed> {
  /** From what is typed to what the command takes. Build it from the domain's `fields` and utils/formFields. */
  schema: z.ZodType<Parsed, Typed>;
  defaults: DefaultValues<Typed>;
  /** An edit sends only the fields that `wasEdited`, so that it cannot undo what another phone changed meanwhile. */
  save(values: Parsed, ask: Ask, wasEdited: WasEdited<Typed>): Promise<SaveResult | void>;
  onSaved?(values: Parsed): void;
}

/** What the frame around a form needs. */
export interface FormProgress {
  submit(): Promise<void>;
  busy: boolean;
  error: string | null;
  /** What the save has stopped to ask. */
  question?: OpenQuestion | null;
  isDirty: boolean;
  /** A ref, because the screen leaves in the same step as it is set. */
  wasSaved: RefObject<boolean>;
}

export type SavingForm<Typed extends FieldValues> = FormProgress &
  Omit<UseFormReturn<Typed, unknown, unknown>, 'handleSubmit' | 'control'> & { control: Control<Typed> };

/** A form whose field errors show under the fields and whose refusal shows by its button. What was typed stays. */
export function useSavingForm<Typed extends FieldValues, Parsed>({
  schema,
  defaults,
  save,
  onSaved,
}: SavingFormOptions<Typed, Parsed>): SavingForm<Typed> {
  const form = useForm<Typed, unknown, Parsed>({
    defaultValues: defaults,
    resolver: zodResolver(schema, { error: describeIssue }),
  });
  const { busy, running, error, run } = useSave();
  const { question, ask } = useQuestion();
  const wasSaved = useRef(false);
  const { isDirty } = form.formState;
  useCrashRescue(form, () => isDirty && !running.current && !wasSaved.current);

  const wasEdited: WasEdited<Typed> = (field) =>
    JSON.stringify(form.getValues(field)) !== JSON.stringify(get(form.formState.defaultValues, field));

  const submit = (): Promise<void> =>
    form.handleSubmit(async (values) => {
      if (!(await run(() => save(values, ask, wasEdited)))) return;
      wasSaved.current = true;
      onSaved?.(values);
    })();

  return { ...form, submit, busy, error, question, wasSaved, isDirty } as unknown as SavingForm<Typed>;
}
