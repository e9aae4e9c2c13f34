import type { CutMargin, Margin, Product } from '@butcher/domain';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { LiveMargins } from '@/hooks/slaughter/useLiveFigures';
import { i18n } from '@/locales';
import type { Formats } from '@/utils/format';
import { Fact } from '../data/Fact';
import { AppText } from '../ui/AppText';

export const MarginsContext = createContext<LiveMargins['margins']>(new Map());

export function marginText({ profitMinor, marginPct }: CutMargin, formats: Formats): string {
  if (profitMinor < 0) return i18n.t('margins.loss', { amount: formats.amount(Math.abs(profitMinor)) });
  return marginPct === null
    ? i18n.t('margins.noPrice')
    : i18n.t('margins.margin', { percent: formats.percent(marginPct) });
}

/** A row's share of the cost as it is typed, and its price until there is one. */
export function LiveMargin({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const margin = useContext(MarginsContext).get(product.id);
  return (
    <AppText size="caption" tone={margin && margin.profitMinor < 0 ? 'danger' : 'neutral'}>
      {margin
        ? t('margins.line', {
            cost: formats.amount(margin.costMinor),
            unitCost: formats.price(margin.unitCostMinor, product.unit),
            margin: marginText(margin, formats),
          })
        : t('margins.sellsAt', { price: formats.price(product.priceMinor, product.unit) })}
    </AppText>
  );
}

/** What it all fetches at today's prices, against what it cost. */
export function ProfitFacts({ total }: { total: Margin | null }): ReactElement | null {
  const { t } = useTranslation();
  const { formats } = useShop();
  if (!total) return null;
  return (
    <>
      <Fact label={t('margins.value')} value={formats.money(total.valueMinor)} />
      <Fact label={t('margins.cost')} value={formats.money(total.costMinor)} />
      <Fact
        bold
        label={t('margins.profit')}
        value={formats.money(total.profitMinor)}
        tone={total.profitMinor < 0 ? 'danger' : 'success'}
      />
    </>
  );
}
