import { readLine, sumBy } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { Till } from '@/hooks/sales/useTill';
import { listOf } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { RecordCard } from '../data/RecordCard';
import { DiscardDialog } from '../dialogs/DiscardDialog';
import { Popup } from '../dialogs/Popup';
import { SideBySide } from '../layout/SideBySide';
import { BasketRow } from './BasketRow';

export interface TillDialogProps {
  till: Till;
  onClose(): void;
}

export function BasketDialog({ till, onClose }: TillDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [emptying, setEmptying] = useState(false);
  const footer = (
    <>
      <Fact
        label={t('common.methods.deposit')}
        value={till.order?.heldMinor ? formats.amount(till.order.heldMinor) : null}
      />
      <Fact bold tone="brand" label={t('common.total')} value={formats.money(till.totalMinor)} />
      <SideBySide>
        <ActionButton grow={1} kind="danger" label={t('till.clear')} onPress={() => setEmptying(true)} />
        <ActionButton grow={1} label={t('common.done')} onPress={onClose} />
      </SideBySide>
    </>
  );
  return (
    <Popup title={t('till.basket')} onClose={onClose} footer={footer}>
      {till.lines.map((line) => (
        <BasketRow key={line.id} till={{ ...till, selected: undefined }} line={line} onSelected={onClose} />
      ))}
      {emptying && (
        <DiscardDialog
          message={t('till.clearQuestion')}
          confirmLabel={t('till.clear')}
          onDiscard={() => {
            till.remove(till.lines);
            onClose();
          }}
          onClose={() => setEmptying(false)}
        />
      )}
    </Popup>
  );
}

export function ParkedDialog({ till, onClose }: TillDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  return (
    <Popup
      title={t('till.parked')}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t('common.close')} onPress={onClose} />}
    >
      {till.parked.map((basket) => (
        <RecordCard
          key={basket.id}
          title={listOf(basket.lines.map((line) => line.name))}
          figure={formats.amount(sumBy(basket.lines, (line) => readLine(line, formats.decimals).amountMinor))}
          pills={[basket.refusal && { label: t('till.notSaved'), tone: 'danger' }]}
          facts={[{ icon: 'clock-outline', text: formats.dateTime(basket.parkedAt) }]}
          onPress={() => {
            till.swap(basket);
            onClose();
          }}
        />
      ))}
    </Popup>
  );
}
