import { sumBy } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationCard } from '@/components/alerts/ConfirmationCard';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { Screen } from '@/components/layout/Screen';
import { Chips } from '@/components/ui/Chips';
import { useConfirmations } from '@/hooks/alerts/useConfirmations';
import { useShop } from '@/hooks/core/useShop';

const LISTS = ['waiting', 'answered'] as const;

export default function ConfirmationList(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [list, setList] = useState<(typeof LISTS)[number]>('waiting');
  const confirmations = useConfirmations();
  const waitingFor = (isTransfer: boolean): string =>
    formats.amount(
      sumBy(confirmations.waiting, ({ kind, amountMinor }) => ((kind === 'transfer') === isTransfer ? amountMinor : 0)),
    );
  return (
    <Screen fixed title={t('alerts.confirming.title')}>
      <CardList
        items={confirmations[list]}
        keyOf={byId}
        header={
          <>
            <TotalsStrip
              totals={[
                { label: t('alerts.confirming.cashWaiting'), value: waitingFor(false) },
                { label: t('alerts.confirming.transfersWaiting'), value: waitingFor(true) },
              ]}
            />
            <Chips
              choices={LISTS.map((value) => ({ value, label: t(`alerts.confirming.lists.${value}`) }))}
              selected={list}
              onPress={setList}
            />
          </>
        }
        renderCard={(confirmation) => <ConfirmationCard confirmation={confirmation} />}
        empty={{ icon: 'check-decagram-outline', message: t(`alerts.confirming.empty.${list}`) }}
      />
    </Screen>
  );
}
