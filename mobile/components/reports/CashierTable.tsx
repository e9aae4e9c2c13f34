import type { CashierFigures } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { leftToRight, signed } from '@/utils/format';
import { varianceVerdict } from '@/utils/shiftWording';
import { FigureTable, type FigureRow } from '../dashboard/FigureTable';
import { Section } from '../layout/Section';
import { CashierCard } from '../shifts/CashierCard';

const COLUMNS = ['variance', 'short', 'voids', 'returns', 'discounts'] as const;

/** Every cashier in one table, and under it the days of the one who is chosen. */
export function CashierTable({ cashiers }: { cashiers: CashierFigures[] }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = cashiers.find(({ cashierId }) => cashierId === chosenId) ?? cashiers[0];
  const rows = cashiers.map((figures): FigureRow => ({
    key: figures.cashierId,
    label: personName(figures.cashierId),
    note: figures.steadilyShort
      ? { text: t('reports.cashiers.steadilyShort'), tone: 'danger' }
      : { text: t('reports.cashiers.sold', { amount: formats.amount(figures.takingsMinor) }) },
    cells: [
      {
        text: signed(figures.varianceMinor, formats.amount),
        tone: varianceVerdict(figures.varianceMinor, formats).tone,
      },
      { text: leftToRight(`${figures.shortCount}/${figures.countedCount}`) },
      ...[figures.voidPct, figures.returnPct, figures.discountPct].map((pct) => ({ text: formats.percent(pct) })),
    ],
    bold: true,
    selected: figures === chosen,
    onPress: () => setChosenId(figures.cashierId),
  }));
  return (
    <>
      <Section card>
        <FigureTable headings={COLUMNS.map((column) => t(`reports.cashiers.${column}`))} rows={rows} />
      </Section>
      {chosen && <CashierCard figures={chosen} />}
    </>
  );
}
