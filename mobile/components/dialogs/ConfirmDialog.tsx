import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dismissal } from '@/hooks/core/useDismissal';
import { useSave } from '@/hooks/core/useSave';
import type { SaveResult } from '@/services/sync/syncEngine';
import { size, space, tones } from '@/styles/tokens';
import { FormActions } from '../form/FormActions';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Popup } from './Popup';

interface ConfirmDialogProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  danger?: boolean;
  dismissal?: Dismissal;
  /** The dialog closes when this succeeds, and shows the refusal when it does not. */
  onConfirm(): Promise<SaveResult | void>;
  onClose(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  icon = 'help-circle-outline',
  danger,
  dismissal,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { run, busy, error } = useSave();
  const submit = async (): Promise<void> => {
    if (await run(onConfirm)) onClose();
  };
  const actions = (
    <FormActions
      form={{ submit, busy, error }}
      saveLabel={confirmLabel}
      cancelLabel={cancelLabel}
      kind={danger ? 'danger' : 'primary'}
      onCancel={onClose}
    />
  );
  return (
    <Popup title={confirmLabel} hideTitle dismissal={dismissal} onClose={onClose} footer={actions}>
      <View style={styles.question}>
        <Icon name={icon} size={size.largeIcon} color={tones[danger ? 'danger' : 'brand'].fill} />
        <AppText centred style={styles.message}>
          {message}
        </AppText>
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  message: { alignSelf: 'stretch' },
});
