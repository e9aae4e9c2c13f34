import { parseCommand, saleCode, sumBy, type Command } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales';
import type { Failure } from '@/services/sync/syncEngine';
import type { Tables } from '@/stores/syncState';
import { categoryName } from '@/utils/expenseCategories';
import { isolate, type Formats } from '@/utils/format';
import { useBooks } from '../core/useBooks';
import { useFailureText } from '../core/useFailureText';
import { useShop } from '../core/useShop';

type AnyPayload = Command['payload'];

function amountOf(payload: AnyPayload): number | undefined {
  if ('tenders' in payload) return sumBy(payload.tenders, (tender) => tender.amountMinor);
  if ('refunds' in payload && payload.refunds) return sumBy(payload.refunds, (refund) => refund.amountMinor);
  if ('amountMinor' in payload) return payload.amountMinor;
  if ('openingFloatMinor' in payload) return payload.openingFloatMinor;
  if ('countedCashMinor' in payload) return payload.countedCashMinor;
  if ('costMinor' in payload) return payload.costMinor ?? undefined;
  const costs =
    'lines' in payload ? payload.lines.flatMap((line) => ('costMinor' in line ? [line.costMinor] : [])) : [];
  if (costs.length > 0) return sumBy(costs, (cost) => cost);
  return 'priceMinor' in payload ? payload.priceMinor : undefined;
}

function goodsOf(payload: AnyPayload): { productId: string; qty: number }[] {
  if ('productId' in payload)
    return [{ ...payload, qty: ('countedQty' in payload ? payload.countedQty : payload.qty) ?? 0 }];
  if ('outputs' in payload) return payload.outputs;
  return 'lines' in payload
    ? payload.lines.flatMap((line) =>
        'productId' in line ? [{ ...line, qty: 'countedQty' in line ? line.countedQty : line.qty }] : [],
      )
    : [];
}

/** Whatever tells this command from others of its kind: the goods, the party, the receipt, the reason. */
function subjectOf({ type, payload }: Command, tables: Tables, formats: Formats): string {
  const saleId = 'saleId' in payload ? payload.saleId : type === 'sale.void' && payload.id;
  const parts = [
    saleId && i18n.t('queue.receipt', { code: isolate(saleCode(saleId)) }),
    'name' in payload && payload.name,
    type === 'expense.record' && categoryName(payload.category),
    'animalType' in payload && i18n.t(`common.animals.${payload.animalType}`),
    'direction' in payload && i18n.t(`queue.directions.${payload.direction}`),
    ...goodsOf(payload).map(({ productId, qty }) => {
      const product = tables.products.rows.get(productId);
      return product && `${isolate(product.name)} ${formats.qty(qty, product.unit)}`;
    }),
    'customerId' in payload && tables.customers.rows.get(payload.customerId ?? '')?.name,
    'supplierId' in payload && tables.suppliers.rows.get(payload.supplierId ?? '')?.name,
    'reason' in payload && payload.reason,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A command as its author would describe it. One that the server kept may be of any shape. */
export function useCommandWords({ type, payload }: { type: string; payload: unknown }): {
  title: string;
  figure?: string;
  subject?: string;
} {
  const { t } = useTranslation();
  const { formats } = useShop();
  const tables = useBooks((books) => books?.tables);
  const parsed = parseCommand(type, payload);
  if (!parsed.ok || !tables) return { title: t('queue.unreadableItem') };
  const { command } = parsed;
  const amountMinor = amountOf(command.payload);
  return {
    title: t(`queue.commands.${command.type}`),
    figure: amountMinor === undefined ? undefined : formats.amount(amountMinor),
    subject: subjectOf(command, tables, formats),
  };
}

/** The usual sentence for FORBIDDEN speaks to the author, but here the reader may be the owner. */
export function useRejectionText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return (failure) => (failure.code === 'FORBIDDEN' ? t('queue.forbidden') : failureText(failure));
}
