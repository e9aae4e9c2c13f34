import type { Customer } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { SideBySide } from '../layout/SideBySide';

/** What a cashier needs to know of a customer, and the owner's way to set it. */
export function CustomerTerms({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const products = useTable('products').rows;
  const { id, creditLimitMinor, owingSince, prices } = customer;
  return (
    <>
      <Fact label={t('regulars.owingSince')} value={owingSince && formats.day(owingSince)} />
      <Fact label={t('regulars.limit')} value={creditLimitMinor === null ? null : formats.money(creditLimitMinor)} />
      {prices.length > 0 && (
        <Section card title={t('regulars.prices')}>
          {prices.map(({ productId, priceMinor }) => {
            const product = products.get(productId);
            return (
              product && <Fact key={productId} label={product.name} value={formats.price(priceMinor, product.unit)} />
            );
          })}
        </Section>
      )}
      <SideBySide>
        <ActionButton
          grow={1}
          kind="secondary"
          label={t('orders.add')}
          onPress={() => router.navigate(`/orders/create?customerId=${id}`)}
        />
        {can('manageAccounts') && (
          <ActionButton
            grow={1}
            kind="secondary"
            label={t('regulars.setPrices')}
            onPress={() => router.navigate(`/customers/prices/${id}`)}
          />
        )}
      </SideBySide>
    </>
  );
}
