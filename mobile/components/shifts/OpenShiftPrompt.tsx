import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { useOpenShiftForm } from '@/hooks/shifts/useOpenShiftForm';
import { color, size, space } from '@/styles/tokens';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { NumberField } from '../form/fields';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';

/** The body of any screen that needs an open shift. It opens one in place. */
export function OpenShiftPrompt({ onOpened }: { onOpened?(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { form, lastCountMinor, handOver } = useOpenShiftForm(onOpened);
  return (
    <View style={styles.prompt}>
      <View style={styles.intro}>
        <Icon name="cash-register" size={size.largeIcon} color={color.brandLight} />
        <AppText role="heading" aria-level={2} size="section" bold centred>
          {t(handOver ? 'handOver.takeOver' : 'shifts.noneOpen')}
        </AppText>
        <AppText tone="neutral" centred>
          {handOver
            ? t('handOver.intro', { name: isolate(handOver.fromName), amount: formats.money(handOver.leftMinor) })
            : t('shifts.openIntro')}
        </AppText>
      </View>
      <NumberField
        control={form.control}
        name="float"
        label={t('shifts.float')}
        suffix={formats.currency}
        required
        onSubmitEditing={form.submit}
      />
      {lastCountMinor !== null && (
        <ActionButton
          kind="secondary"
          icon="history"
          label={t('shifts.useLastCount', { amount: formats.amount(lastCountMinor) })}
          onPress={() => form.setValue('float', formats.amountText(lastCountMinor), { shouldValidate: true })}
        />
      )}
      <Notice message={form.error} />
      <ActionButton icon="lock-open-outline" label={t('shifts.open')} busy={form.busy} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.md },
  intro: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
