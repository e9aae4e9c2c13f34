import type { Party, Shift, Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShop } from '@/hooks/core/useShop';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import { color, radius, space } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { Touchable } from '../buttons/Touchable';
import { PickDialog } from '../dialogs/PickDialog';
import { Row } from '../layout/Row';
import { useIsCramped } from '../layout/SideBySide';
import { PaymentSheet } from '../parties/PaymentSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { DrawerMoveDialog } from './DrawerMoveDialog';

function DrawerButton({ icon, label, onPress }: Required<Action>): ReactElement {
  const twoAbreast = useIsCramped(3);
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, twoAbreast && styles.half]}>
      <Icon name={icon} />
      <AppText size="small" bold centred tone="brand">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The ways in which cash enters or leaves a drawer, other than at the till. */
export function DrawerActions({ shift, lookedUp }: { shift: Shift; lookedUp?: Write[] }): ReactElement {
  const { t } = useTranslation();
  const { can, formats } = useShop();
  const suppliers = usePartyChoices('supplier');
  const [dialog, setDialog] = useState<'in' | 'out' | 'suppliers' | null>(null);
  const [payee, setPayee] = useState<Party>();
  const close = (): void => setDialog(null);

  return (
    <>
      <Row wrap style={styles.row}>
        <DrawerButton
          icon="receipt-text-minus-outline"
          label={t('shifts.moves.expense')}
          onPress={() => router.navigate(`/expenses/create?shiftId=${shift.id}`)}
        />
        <DrawerButton icon="cash-plus" label={t('shifts.moves.payIn')} onPress={() => setDialog('in')} />
        <DrawerButton icon="cash-minus" label={t('shifts.moves.payOut')} onPress={() => setDialog('out')} />
        {can('manageAccounts') && (
          <DrawerButton icon="truck-outline" label={t('shifts.paySupplier')} onPress={() => setDialog('suppliers')} />
        )}
      </Row>
      {(dialog === 'in' || dialog === 'out') && (
        <DrawerMoveDialog shiftId={shift.id} direction={dialog} lookedUp={lookedUp} onClose={close} />
      )}
      {dialog === 'suppliers' && (
        <PickDialog
          title={t('shifts.paySupplier')}
          options={suppliers.map((choice) => ({ ...choice, detail: formats.amount(choice.party.balanceMinor) }))}
          emptyMessage={t('shifts.noSuppliers')}
          onPick={(id) => setPayee(suppliers.find(({ value }) => value === id)?.party)}
          onClose={close}
        />
      )}
      {payee && <PaymentSheet kind="supplier" party={payee} shift={shift} onClose={() => setPayee(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.brandTint,
  },
  half: { flexBasis: '40%' },
});
