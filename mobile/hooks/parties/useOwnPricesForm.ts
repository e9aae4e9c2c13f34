import { fields, type Customer } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { typedNumber } from '@/utils/formFields';
import { useTable } from '../core/useBooks';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export type TypedPrices = { prices: { productId: string; priceMinor: string }[] };

export function useOwnPricesForm({ id, prices }: Customer, onSaved: () => void): SavingForm<TypedPrices> {
  const { formats } = useShop();
  const products = useTable('products').rows;
  const line = z.object({ productId: fields.id, priceMinor: typedNumber(formats.decimals, fields.money) });
  const listed = prices.filter(({ productId }) => products.has(productId));
  return useSavingForm({
    schema: z.object({ prices: z.array(line) }),
    defaults: {
      prices: listed.map(({ productId, priceMinor }) => ({ productId, priceMinor: formats.amountText(priceMinor) })),
    },
    save: (values) => saveCommand('customer.save', { id, ...values }),
    onSaved,
  });
}
