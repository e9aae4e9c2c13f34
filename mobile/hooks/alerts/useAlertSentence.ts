import type { Alert } from '@butcher/domain';
import { alertSentence } from '@/utils/alertWording';
import { useTable } from '../core/useBooks';
import { usePersonName, useShop } from '../core/useShop';

export function useAlertSentence(): (alert: Alert) => string {
  const { formats } = useShop();
  const personName = usePersonName();
  const products = useTable('products');
  return (alert) => alertSentence(alert, formats, products.rows.get(String(alert.facts.productId)), personName);
}
