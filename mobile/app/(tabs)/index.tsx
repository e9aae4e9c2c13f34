import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Headline } from '@/components/data/Headline';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { FirstDayChecklist } from '@/components/firstDay/FirstDayChecklist';
import { OwnersOverview } from '@/components/home/OwnersOverview';
import { ShortcutTile } from '@/components/home/ShortcutTile';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { OrdersDue } from '@/components/orders/OrdersDue';
import type { PillProps } from '@/components/ui/Pill';
import { useOpenShift, usePersonName, useShop } from '@/hooks/core/useShop';
import { useHomeFigures } from '@/hooks/home/useHomeFigures';
import { isolate } from '@/utils/format';

const countPill = (count: number, tone: PillProps['tone']): PillProps => ({
  label: String(count),
  tone: count > 0 ? tone : 'neutral',
});

export default function Home(): ReactElement {
  const { t } = useTranslation();
  const { branch, can, formats } = useShop();
  const shift = useOpenShift();
  const figures = useHomeFigures();
  const personName = usePersonName();
  const others = figures.othersOnShift.map(({ cashierId }) => isolate(personName(cashierId)));
  const shiftPills: (PillProps | false)[] = [
    !!shift && { label: t('home.shiftOpen', { time: formats.time(shift.openedAt) }), tone: 'success' },
    others.length > 0 && {
      label: t('overview.onShift', { names: others.join(t('reports.between')) }),
      tone: 'success',
    },
    !shift && others.length === 0 && { label: t('home.noShift'), tone: 'neutral' },
  ];

  return (
    <Screen
      title={branch.name}
      actions={[
        { icon: 'storefront-outline', label: t('menu.switchBranch'), onPress: () => router.navigate('/branch-picker') },
      ]}
    >
      <Headline
        label={t(can('seeReports') ? 'home.branchSales' : 'home.ownSales')}
        value={figures.revenueMinor === null ? t('shifts.hidden') : formats.money(figures.revenueMinor)}
        tone={figures.revenueMinor === null ? 'neutral' : 'brand'}
        pills={[
          figures.refundsMinor > 0 && {
            label: t('home.afterRefunds', { amount: formats.amount(figures.refundsMinor) }),
            tone: 'info',
          },
          ...shiftPills,
        ]}
      />
      <TotalsStrip
        totals={[
          { label: t('home.saleCount'), value: String(figures.saleCount) },
          ...(figures.revenueMinor === null
            ? []
            : [{ label: t('home.weightSold'), value: formats.weight(figures.soldG) }]),
        ]}
      />
      <ActionButton icon="cart-plus" label={t('home.newSale')} onPress={() => router.navigate('/sale')} />
      <FirstDayChecklist />
      <Section>
        <OrdersDue />
        <MenuRow
          icon="trending-down"
          label={t('home.lowStock')}
          pill={countPill(figures.lowStockCount, 'warning')}
          onPress={() => router.navigate('/inventory?show=low')}
        />
        {can('review') && (
          <MenuRow
            icon="bell-outline"
            label={t('home.openAlerts')}
            pill={countPill(figures.openAlertCount, 'danger')}
            onPress={() => router.navigate('/alerts')}
          />
        )}
      </Section>
      <BelowTheFold>
        {can('seeReports') && <OwnersOverview />}
        <Row wrap>
          {can('handleStock') && (
            <ShortcutTile icon="cow" label={t('home.slaughter')} onPress={() => router.navigate('/batches/create')} />
          )}
          <ShortcutTile
            icon="fridge-outline"
            label={t('menu.inventory')}
            onPress={() => router.navigate('/inventory')}
          />
          <ShortcutTile icon="cash-register" label={t('menu.shift')} onPress={() => router.navigate('/shift')} />
          {can('seeReports') && (
            <ShortcutTile icon="chart-line" label={t('menu.reports')} onPress={() => router.navigate('/reports')} />
          )}
        </Row>
      </BelowTheFold>
    </Screen>
  );
}
