import { basketOfOrder, type Order } from '@butcher/domain';
import { router } from 'expo-router';
import { newId } from '@/services/device/newId';
import { useRow, useTable } from '../core/useBooks';
import { useBasket } from '../sales/useBasket';

/** Puts the order's goods into the till's basket, and parks whatever was there. */
export function useCollecting(order: Order): () => void {
  const { basket, parked, swap } = useBasket();
  const products = useTable('products').rows;
  const customer = useRow('customers', order.customerId);
  return () => {
    // What was weighed already is not thrown away.
    const begun = parked.find(({ orderId }) => orderId === order.id);
    if (basket?.orderId !== order.id) swap(begun ?? basketOfOrder(order, customer, (id) => products.get(id), newId));
    router.dismissTo('/sale');
  };
}
