import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import { ActionButton } from '../buttons/ActionButton';
import { DiscardDialog } from '../dialogs/DiscardDialog';
import { goBack, Screen, type ScreenProps } from '../layout/Screen';
import { announceSaved } from '../ui/Notice';
import { FormActions } from './FormActions';

/** What most forms do once saved. */
export function leaveSaved(): void {
  announceSaved();
  goBack();
}

/** A screen of fields with Cancel and Save. It asks before typed text is lost, also on Android's back button. */
export function FormScreen<Typed extends FieldValues>({
  form,
  saveLabel,
  onSaveAndAdd,
  children,
  ...screen
}: ScreenProps & { form: SavingForm<Typed>; saveLabel?: string; onSaveAndAdd?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty, ({ data }) =>
    form.wasSaved.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  const state = useFormState({ control: form.control });
  // An error of several fields together stays in `errors` until the next Save, even once it is put right.
  const faulty = Object.keys(state.errors).length > 0 && !state.isValid;
  // The field at fault may be under the keyboard or scrolled away, and Save would seem to do nothing.
  const error = form.error ?? (faulty ? t('fieldErrors.checkFields') : null);

  return (
    <Screen
      {...screen}
      footer={
        <>
          <FormActions form={{ ...form, error }} saveLabel={saveLabel} onCancel={goBack} />
          {onSaveAndAdd && (
            <ActionButton small kind="secondary" label={t('common.saveAndAdd')} onPress={onSaveAndAdd} />
          )}
        </>
      }
    >
      {children}
      {leaving && <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />}
    </Screen>
  );
}
