import { onAccount, tenderedBy, type Party, type Sale, type Tender } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { tenderWords } from '@/hooks/sales/useSaleWording';
import { Fact } from '../data/Fact';

/** Who bought it, and how they paid. */
export function PaidFacts({ sale, customer }: { sale: Sale; customer: Party | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  return (
    <>
      <Fact label={t('sales.customer')} value={customer?.name} />
      <Fact label={t('refund.paidBy')} value={tenderWords(sale.tenders, formats)} />
    </>
  );
}

/** Where money that goes back comes from. The cash line always shows, since that is what the cashier must do. */
export function RefundSplit({ refunds, owedMinor }: { refunds: Tender[]; owedMinor: number }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { debtMinor, advanceMinor } = onAccount(tenderedBy(refunds, 'credit'), owedMinor);
  const ifAny = (minor: number): string | null => (minor > 0 ? formats.amount(minor) : null);
  return (
    <>
      <Fact bold label={t('refund.cash')} value={formats.amount(tenderedBy(refunds, 'cash'))} />
      <Fact label={t('refund.card')} value={ifAny(tenderedBy(refunds, 'card'))} />
      <Fact label={t('refund.transfer')} value={ifAny(tenderedBy(refunds, 'transfer'))} />
      <Fact label={t('refund.deposit')} value={ifAny(tenderedBy(refunds, 'deposit'))} />
      <Fact label={t('refund.debt')} value={ifAny(debtMinor)} />
      <Fact label={t('refund.advance')} value={ifAny(advanceMinor)} />
    </>
  );
}
