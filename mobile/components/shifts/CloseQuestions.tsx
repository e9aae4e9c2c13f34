import type { Shift } from '@butcher/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import { useLikelyCauses } from '@/hooks/shifts/useLikelyCauses';
import type { ShiftClose } from '@/hooks/shifts/useShiftClose';
import type { Person } from '@/stores/sessionStore';
import { varianceVerdict } from '@/utils/shiftWording';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Popup } from '../dialogs/Popup';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

interface Closing {
  shift: Shift;
  closing: ShiftClose;
}

function useCloseMessage({ shift, closing }: Closing): string {
  const { t } = useTranslation();
  const { formats } = useShop();
  // As they were when it was asked: saving clears the count.
  const [{ count, varianceMinor, cashless }] = useState(closing);
  // Under a long list of notes and coins the causes may never have been on the screen.
  const causes = useLikelyCauses(shift, varianceMinor ?? 0).map(({ label }) => label);
  const amount = formats.money(count.countedCashMinor ?? 0);
  const question =
    varianceMinor === null
      ? t('closing.sealQuestion', { amount })
      : t('closing.closeQuestion', { amount, verdict: varianceVerdict(varianceMinor, formats).label });
  const gaps = cashless.flatMap(({ field, rungMinor, foundMinor }) =>
    varianceMinor === null || foundMinor === null || foundMinor === rungMinor
      ? []
      : [`${t(`shifts.figures.${field}`)}: ${varianceVerdict(foundMinor - rungMinor, formats).label}`],
  );
  return [question, ...gaps, ...causes].join('\n\n');
}

export function CloseQuestion({
  shift,
  closing,
  ...dialog
}: Closing & Omit<ComponentProps<typeof ConfirmDialog>, 'message'>): ReactElement {
  return <ConfirmDialog icon="lock-outline" message={useCloseMessage({ shift, closing })} {...dialog} />;
}

/** A tap on a name both confirms the close and chooses who is next. */
export function HandOverQuestion({
  successors,
  onClose,
  ...count
}: Closing & { successors: Person[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [{ people, leftMinor }] = useState({ people: successors, leftMinor: count.closing.leftMinor ?? 0 });
  const { run, error } = useSave();
  return (
    <Popup
      title={t('handOver.who')}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />}
    >
      <AppText>{useCloseMessage(count)}</AppText>
      <AppText bold>{t('handOver.left', { amount: formats.amount(leftMinor) })}</AppText>
      <Notice message={error} />
      {people.map(({ userId, name }) => (
        <ActionButton
          key={userId}
          icon="account-circle-outline"
          label={name}
          onPress={() => run(() => count.closing.handOverTo(userId))}
        />
      ))}
    </Popup>
  );
}
