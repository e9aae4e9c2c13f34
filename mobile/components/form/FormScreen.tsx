import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FormProgress } from '@/hooks/core/useSavingForm';
import { t } from '@/locales';
import { DiscardDialog } from '../dialogs/DiscardDialog';
import { goBack, Screen, type ScreenProps } from '../layout/Screen';
import { announce } from '../ui/Notice';
import { FormActions } from './FormActions';

/** What most forms do once saved. */
export function leaveSaved(): void {
  announce(t('common.saved'));
  goBack();
}

/** A screen of fields with Cancel and Save. It asks before typed text is lost, also on Android's back button. */
export function FormScreen({
  form,
  saveLabel,
  children,
  ...screen
}: ScreenProps & { form: FormProgress; saveLabel?: string }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty, ({ data }) =>
    form.wasSaved.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  return (
    <Screen {...screen} footer={<FormActions form={form} saveLabel={saveLabel} onCancel={goBack} />}>
      {children}
      {leaving && <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />}
    </Screen>
  );
}
