import { saleCode, type Order, type Write } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingIds, useRow, useTable } from '@/hooks/core/useBooks';
import { useSave } from '@/hooks/core/useSave';
import { useShop, useToday } from '@/hooks/core/useShop';
import { useCollecting } from '@/hooks/orders/useCollecting';
import { saveCommand } from '@/services/core/openBooks';
import { leftToRight } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { ReasonDialog } from '../dialogs/ReasonDialog';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { Notice } from '../ui/Notice';
import { pendingPill } from '../ui/Pill';
import { DepositCards, DepositDialog } from './Deposits';
import { orderPill } from './OrderCard';

export function OrderScreen({ order, lookedUp }: { order: Order; lookedUp?: Write[] }): ReactElement {
  const { t } = useTranslation();
  const { formats, branch } = useShop();
  const today = useToday();
  const products = useTable('products').rows;
  const customer = useRow('customers', order.customerId);
  const collect = useCollecting(order);
  const reopening = useSave();
  const [dialog, setDialog] = useState<'take' | 'release' | 'cancel' | null>(null);
  const close = (): void => setDialog(null);
  const { id, status, heldMinor, saleId } = order;
  const open = status === 'open';
  const edit = {
    icon: 'pencil',
    label: t('common.edit'),
    onPress: () => router.navigate(`/orders/edit/${id}`),
  } as const;
  const release = (kind: 'primary' | 'quiet'): ReactElement | false =>
    heldMinor > 0 && <ActionButton kind={kind} label={t('orders.release')} onPress={() => setDialog('release')} />;

  return (
    <Screen
      title={customer?.name ?? t('orders.one')}
      actions={open ? [edit] : []}
      footer={
        open
          ? order.branchId === branch.id && (
              <ActionButton icon="cart-arrow-down" label={t('orders.collect')} onPress={collect} />
            )
          : release('primary')
      }
    >
      <Headline
        label={t('orders.dueDay')}
        value={formats.day(order.dueDay)}
        pills={[orderPill(order, today), usePendingIds().has(id) && pendingPill()]}
      />
      <Notice
        tone="warning"
        message={!open && heldMinor > 0 && t('orders.stillHeld', { amount: formats.money(heldMinor) })}
      />
      <Section card>
        {order.lines.map(({ productId, qty }, index) => {
          const { name = '', unit = 'kg' } = products.get(productId) ?? {};
          return <Fact key={index} bold label={name} value={formats.qty(qty, unit)} />;
        })}
        <Fact label={t('orders.note')} value={order.note} />
        <Fact label={t('orders.heldNow')} value={formats.money(heldMinor)} />
        <Fact
          label={t('sales.customer')}
          value={customer?.name}
          onPress={() => router.navigate(`/customers/${order.customerId}`)}
        />
        <Fact
          label={t('menu.sale')}
          value={saleId && leftToRight(saleCode(saleId).toUpperCase())}
          onPress={() => router.navigate(`/sales/${saleId}`)}
        />
        <Fact label={t('common.reason')} value={order.cancelReason} />
      </Section>
      {open && (
        <ActionButton kind="secondary" icon="cash-plus" label={t('orders.take')} onPress={() => setDialog('take')} />
      )}
      <Section>
        <DepositCards order={order} />
        {open && release('quiet')}
        {open && (
          <ActionButton kind="danger" icon="cancel" label={t('orders.cancel')} onPress={() => setDialog('cancel')} />
        )}
        <Notice message={reopening.error} />
        {status === 'cancelled' && (
          <ActionButton
            kind="secondary"
            icon="undo"
            label={t('orders.reopen')}
            onPress={() => reopening.run(() => saveCommand('order.reopen', { id }, lookedUp))}
          />
        )}
      </Section>
      {(dialog === 'take' || dialog === 'release') && (
        <DepositDialog order={order} direction={dialog} onClose={close} />
      )}
      {dialog === 'cancel' && (
        <ReasonDialog
          title={t('orders.cancel')}
          message={t('orders.cancelHint')}
          save={(reason) => saveCommand('order.cancel', { id, reason })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
