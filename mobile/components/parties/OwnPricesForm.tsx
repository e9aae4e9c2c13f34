import type { Customer } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useOwnPricesForm } from '@/hooks/parties/useOwnPricesForm';
import { isolate } from '@/utils/format';
import { NumberField } from '../form/fields';
import { FormScreen, leaveSaved } from '../form/FormScreen';
import { Section } from '../layout/Section';
import { ProductChooser } from '../products/ProductChooser';
import { ProductLine } from '../products/ProductLine';
import { AppText } from '../ui/AppText';

export function OwnPricesForm({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const products = useTable('products').rows;
  const form = useOwnPricesForm(customer, leaveSaved);
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'prices' });
  return (
    <FormScreen form={form} title={t('regulars.prices')}>
      <AppText tone="neutral">{t('regulars.pricesHint', { name: isolate(customer.name) })}</AppText>
      <Section>
        {lines.map(({ id, productId }, index) => {
          const product = products.get(productId);
          const listed = product && t('sales.listed', { price: formats.price(product.priceMinor, product.unit) });
          return (
            <ProductLine key={id} product={product} note={listed} onRemove={() => remove(index)}>
              <NumberField
                grow
                hideLabel
                control={form.control}
                name={`prices.${index}.priceMinor`}
                label={t('regulars.priceOf', { name: product?.name })}
              />
            </ProductLine>
          );
        })}
        <ProductChooser
          anyKind
          label={t('regulars.addPrice')}
          listedIds={() => lines.map(({ productId }) => productId)}
          onChoose={(productId) =>
            append({ productId, priceMinor: '' }, { focusName: `prices.${lines.length}.priceMinor` })
          }
        />
      </Section>
    </FormScreen>
  );
}
