import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { isolate } from '@/utils/format';
import { PinEntry } from '../auth/PinEntry';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Popup } from '../dialogs/Popup';
import { AppText } from '../ui/AppText';
import { Chips } from '../ui/Chips';
import type { TillDialogProps } from './BasketDialogs';

/** Shows the approver every line that their PIN will stand for. */
export function ApprovalDialog({ till, onClose }: TillDialogProps): ReactElement {
  const { lines, totalMinor, approvers, customer, askedCreditMinor } = till;
  const { t } = useTranslation();
  const { formats } = useShop();
  const [chosenId, setChosenId] = useState(approvers[0]?.userId ?? '');
  const chosen = approvers.find(({ userId }) => userId === chosenId);
  return (
    <Popup
      keepOpen
      title={t('approval.title')}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    >
      <View>
        {lines.map(({ id, name, qty, unit, unitPriceMinor, listPriceMinor }) => (
          <Fact
            key={id}
            label={`${isolate(name)} ${formats.qty(qty, unit)}`}
            tone={unitPriceMinor < listPriceMinor ? 'warning' : undefined}
            value={
              unitPriceMinor < listPriceMinor
                ? t('approval.instead', {
                    price: formats.amount(unitPriceMinor),
                    listed: formats.amount(listPriceMinor),
                  })
                : formats.amount(unitPriceMinor)
            }
          />
        ))}
        <Fact bold label={t('common.total')} value={formats.money(totalMinor)} />
        {customer && askedCreditMinor > 0 && (
          <AppText bold tone="warning">
            {t('approval.credit', {
              name: isolate(customer.name),
              owed: formats.amount(customer.balanceMinor + askedCreditMinor),
              limit: formats.amount(customer.creditLimitMinor ?? 0),
            })}
          </AppText>
        )}
      </View>
      {approvers.length > 1 && (
        <Chips
          choices={approvers.map(({ userId, name }) => ({ value: userId, label: name }))}
          selected={chosenId}
          onPress={setChosenId}
        />
      )}
      {chosen && (
        <PinEntry
          key={chosenId}
          person={chosen}
          onTry={(pin) => {
            const approval = till.approveBy(chosen, pin, askedCreditMinor);
            if (!approval) return false;
            onClose();
            till.resumeWith(approval);
            return true;
          }}
        />
      )}
    </Popup>
  );
}
