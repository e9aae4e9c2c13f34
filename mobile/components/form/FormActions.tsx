import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { FormProgress } from '@/hooks/core/useSavingForm';
import { i18n } from '@/locales';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { QuestionDialog } from '../dialogs/QuestionDialog';
import { Row } from '../layout/Row';
import { Notice } from '../ui/Notice';

export interface FormActionsProps {
  form: Pick<FormProgress, 'submit' | 'busy' | 'error' | 'question'>;
  onCancel(): void;
  saveLabel?: string;
  cancelLabel?: string;
  kind?: ActionButtonProps['kind'];
}

// From this text size on, two labels side by side break in the middle of a word.
const STACKED_FROM = 1.5;

/** A refusal, over a narrow Cancel and a wide Save. */
export function FormActions({
  form,
  onCancel,
  saveLabel = i18n.t('common.save'),
  cancelLabel = i18n.t('common.cancel'),
  kind,
}: FormActionsProps): ReactElement {
  const stacked = useWindowDimensions().fontScale >= STACKED_FROM;
  return (
    <>
      <Notice message={form.error} />
      <Row style={stacked && styles.stacked}>
        <ActionButton kind="quiet" label={cancelLabel} onPress={onCancel} />
        <ActionButton
          kind={kind}
          grow={stacked ? undefined : 1}
          label={saveLabel}
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
      {form.question && <QuestionDialog key={form.question.message} {...form.question} />}
    </>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', alignItems: 'stretch' } });
