import type { Sale } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleLookup } from '@/hooks/sales/useSaleLookup';
import { ActionButton } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { TextBox } from '../form/TextBox';
import { Screen } from '../layout/Screen';
import { SaleCard } from './SaleCard';

export function FindSale({ onFound }: { onFound(sale: Sale): void }): ReactElement {
  const { t } = useTranslation();
  const { typed, setTyped, find, busy, error, candidates } = useSaleLookup(onFound);
  return (
    <Screen fixed title={t('menu.returns')}>
      <CardList
        items={candidates}
        keyOf={byId}
        header={
          <>
            <TextBox
              label={t('returns.numberOrCode')}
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
