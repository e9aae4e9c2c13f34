import type { Order } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTable } from '@/hooks/core/useBooks';
import { useOrderForm } from '@/hooks/orders/useOrderForm';
import { useBooksStore } from '@/stores/booksStore';
import { DayField, NumberField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { Labelled } from '../form/Labelled';
import { PartyField } from '../parties/PartyField';
import { ProductChooser } from '../products/ProductChooser';
import { ProductLine } from '../products/ProductLine';
import { announceSaved } from '../ui/Notice';

export function OrderForm({ order, customerId = '' }: { order?: Order; customerId?: string }): ReactElement {
  const { t } = useTranslation();
  const products = useTable('products').rows;
  const form = useOrderForm(order, customerId, (id) => {
    announceSaved();
    // An edit lies on its order's page, which shows whichever order now stands.
    if (order) router.dismissTo(`/orders/${id}`);
    else router.replace(`/orders/${id}`);
  });
  const { control } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const fault = useFormState({ control, name: 'lines' }).errors.lines;

  function addLine(productId: string): void {
    // From the store, since a product added in place is newer than this render.
    const unit = useBooksStore.getState().books?.tables.products.rows.get(productId)?.unit ?? 'kg';
    append({ productId, unit, qty: '' }, { focusName: `lines.${lines.length}.qty` });
  }

  return (
    <FormScreen form={form} title={t(order ? 'orders.edit' : 'orders.add')}>
      <PartyField kind="customer" control={control} name="customerId" />
      <DayField required control={control} name="dueDay" label={t('orders.dueDay')} />
      <Labelled
        required
        label={t('purchases.goods')}
        hint={t('orders.goodsHint')}
        error={fault?.message ?? fault?.root?.message}
      >
        {lines.map(({ id, productId, unit }, index) => (
          <ProductLine key={id} product={products.get(productId)} onRemove={() => remove(index)}>
            <NumberField
              grow
              hideLabel
              control={control}
              name={`lines.${index}.qty`}
              label={t('orders.qtyOf', { name: products.get(productId)?.name })}
              suffix={t(`units.short.${unit}`)}
            />
          </ProductLine>
        ))}
        <ProductChooser
          anyKind
          label={t('purchases.addLine')}
          listedIds={() => lines.map(({ productId }) => productId)}
          onChoose={addLine}
        />
      </Labelled>
      <TextField multiline control={control} name="note" label={t('orders.note')} />
    </FormScreen>
  );
}
