import type { Customer } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { call } from '@/services/device/contact';
import { shareText } from '@/services/device/shareText';
import { tones } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { Icon } from '../ui/Icon';
import { announce } from '../ui/Notice';

/** Calls the customer, or hands a reminder of their debt to the share sheet. */
export function ContactButtons({
  customer: { name, phone, balanceMinor, owingSince },
}: {
  customer: Customer;
}): ReactElement {
  const { t } = useTranslation();
  const { business, formats } = useShop();
  const { run, error } = useSave();
  async function remind(): Promise<void> {
    const words = {
      name,
      shop: business.name,
      amount: formats.money(balanceMinor),
      day: owingSince && formats.day(owingSince),
    };
    if ((await shareText(t(owingSince ? 'regulars.reminderSince' : 'regulars.reminder', words))) === 'copied')
      announce(t('regulars.copied'));
  }
  return (
    <>
      {!!phone && (
        <IconAction icon="phone-outline" label={t('regulars.call', { name })} onPress={() => run(() => call(phone))} />
      )}
      {balanceMinor > 0 && (
        <IconAction icon="message-text-outline" label={t('regulars.remind', { name })} onPress={() => run(remind)} />
      )}
      {error && <Icon name="alert-circle-outline" color={tones.danger.ink} />}
    </>
  );
}
