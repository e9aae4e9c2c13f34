import type { Shift } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useOverview } from '@/hooks/home/useOverview';
import { weekdayName } from '@/utils/chartLabels';
import { isolate } from '@/utils/format';
import { ShareBars } from '../dashboard/ShareBars';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

export function OwnersOverview(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const { weekAgo, branches, customersOweMinor, owedToSuppliersMinor } = useOverview();
  const whoWorks = (shifts: Shift[]): string =>
    shifts
      .map(({ cashierId, openedAt }) =>
        t('overview.since', { name: isolate(personName(cashierId)), time: formats.time(openedAt) }),
      )
      .join(t('reports.between'));
  return (
    <>
      <Section card title={t('overview.takings')}>
        {branches.map(({ branch, takingsMinor, weekAgoMinor, openShifts }) => (
          <View key={branch.id}>
            <ShareBars
              whole={Math.max(takingsMinor, weekAgoMinor ?? 0)}
              bars={[
                {
                  key: branch.id,
                  label: branch.name,
                  value: takingsMinor,
                  text: formats.amount(takingsMinor),
                  tone: weekAgoMinor && takingsMinor >= weekAgoMinor ? 'success' : 'brand',
                  detail:
                    weekAgoMinor === null
                      ? undefined
                      : t('overview.weekAgo', { weekday: weekdayName(weekAgo), amount: formats.amount(weekAgoMinor) }),
                },
              ]}
            />
            <AppText size="caption" tone={openShifts.length > 0 ? 'success' : 'neutral'}>
              {openShifts.length > 0 ? t('overview.onShift', { names: whoWorks(openShifts) }) : t('overview.nobody')}
            </AppText>
          </View>
        ))}
      </Section>
      <Section card>
        <Fact
          label={t('reports.customerDebts')}
          value={formats.amount(customersOweMinor)}
          onPress={() => router.navigate('/customers')}
        />
        <Fact
          label={t('reports.supplierDebts')}
          value={formats.amount(owedToSuppliersMinor)}
          onPress={() => router.navigate('/suppliers')}
        />
      </Section>
    </>
  );
}
