import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableScreen } from '@/components/firstDay/TableScreen';
import { Labelled } from '@/components/form/Labelled';
import { animalChoices } from '@/components/slaughter/animalChoices';
import { Chips } from '@/components/ui/Chips';
import { announceSaved } from '@/components/ui/Notice';
import { useShop } from '@/hooks/core/useShop';
import { useStarterCuts } from '@/hooks/firstDay/useStarterCuts';

/** Nothing can be sold until it is in stock, so that comes next. */
function goOnToStock(): void {
  announceSaved();
  router.replace('/inventory/opening');
}

export default function StarterCuts(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { table, animals, toggle, cuts } = useStarterCuts(goOnToStock);

  return (
    <TableScreen
      title={t('starterCuts.title')}
      table={table}
      items={cuts}
      columns={[t('starterCuts.price', { currency: formats.currency })]}
      rowOf={({ key, name, unit, product }) => ({
        key,
        name,
        note: product
          ? t('starterCuts.listed', { price: formats.price(product.priceMinor, product.unit) })
          : t(`products.price.${unit}`),
        cells: product ? [] : [{ key, label: t('priceList.priceOf', { name }) }],
      })}
      header={
        <Labelled label={t('starterCuts.animals')} hint={t('starterCuts.hint')}>
          <Chips choices={animalChoices()} selected={animals} onPress={toggle} />
        </Labelled>
      }
      empty={{ icon: 'cow', message: t('starterCuts.empty') }}
    />
  );
}
