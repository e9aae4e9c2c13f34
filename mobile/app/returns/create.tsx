import type { Sale, Shift } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { TextBox } from '@/components/form/TextBox';
import { goBack, Screen } from '@/components/layout/Screen';
import { ReturnForm } from '@/components/sales/ReturnForm';
import { SaleCard } from '@/components/sales/SaleCard';
import { OpenShiftPrompt } from '@/components/shifts/OpenShiftPrompt';
import { announce } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/core/useHistory';
import { useOpenShift, useShop } from '@/hooks/core/useShop';
import { useSaleLookup } from '@/hooks/sales/useSaleLookup';
import { t } from '@/locales';

function FindSale({ onFound }: { onFound(sale: Sale): void }): ReactElement {
  const { typed, setTyped, find, busy, error, candidates } = useSaleLookup(onFound);
  return (
    <Screen fixed title={t('menu.returns')}>
      <CardList
        items={candidates}
        keyOf={byId}
        header={
          <>
            <TextBox
              label={t('sales.code')}
              hint={t('returns.codeHint')}
              error={error}
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={find}
            />
            <ActionButton icon="magnify" label={t('returns.find')} busy={busy} onPress={find} />
          </>
        }
        renderCard={(sale) => <SaleCard sale={sale} onPress={() => onFound(sale)} />}
        empty={{ icon: 'receipt-text-outline', message: t('returns.noRecent') }}
      />
    </Screen>
  );
}

type FormProps = { shift: Shift; onSaved(refundMinor: number): void };

function ReturnOfLinkedSale({ saleId, ...form }: FormProps & { saleId: string }): ReactElement {
  const found = useRecord('sales', saleId);
  return found.record ? (
    <ReturnForm sale={found.record} {...form} />
  ) : (
    <Screen title={t('menu.returns')} source={found} />
  );
}

export default function TakeReturn(): ReactElement {
  const { saleId } = useLocalSearchParams<{ saleId?: string }>();
  const { formats } = useShop();
  const shift = useOpenShift();
  const [sale, setSale] = useState<Sale | null>(null);
  if (!shift)
    return (
      <Screen title={t('menu.returns')}>
        <OpenShiftPrompt />
      </Screen>
    );

  function onSaved(refundMinor: number): void {
    announce(t('returns.saved', { amount: formats.money(refundMinor) }));
    goBack();
  }
  if (saleId) return <ReturnOfLinkedSale {...{ saleId, shift, onSaved }} />;
  return sale ? <ReturnForm {...{ sale, shift, onSaved }} /> : <FindSale onFound={setSale} />;
}
