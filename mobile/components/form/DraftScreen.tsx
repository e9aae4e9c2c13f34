import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftForm } from '@/hooks/core/useDraftForm';
import { DiscardDialog } from '../dialogs/DiscardDialog';
import { goBack, Screen } from '../layout/Screen';
import { Notice } from '../ui/Notice';
import { FormActions } from './FormActions';

interface DraftScreenProps<Typed extends FieldValues> {
  title: string;
  form: DraftForm<Typed>;
  /** Stays in view over the buttons. */
  status: ReactNode;
  children: ReactNode;
}

/** The frame of a form that keeps a draft: going back keeps it, and only Cancel throws it away. */
export function DraftScreen<Typed extends FieldValues>({
  title,
  form,
  status,
  children,
}: DraftScreenProps<Typed>): ReactElement {
  const { t } = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const footer = (
    <>
      {status}
      <FormActions form={form} onCancel={form.isDirty || form.resumed ? () => setCancelling(true) : goBack} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Notice tone="info" message={form.resumed && t('common.draftResumed')} />
      {children}
      {cancelling && (
        <DiscardDialog
          onDiscard={() => {
            form.discard();
            goBack();
          }}
          onClose={() => setCancelling(false)}
        />
      )}
    </Screen>
  );
}

/** Says why Save did nothing, since the field at fault may be many rows away. */
export function SaveFault<Typed extends FieldValues>({
  control,
  missing,
}: {
  control: Control<Typed>;
  /** What the form as a whole still lacks. */
  missing?: string | false;
}): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  const inFields = Object.keys(errors).some((name) => name !== 'whole');
  return <Notice message={inFields ? t('fieldErrors.checkFields') : isSubmitted && missing} />;
}
