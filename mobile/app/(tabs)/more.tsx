import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { Touchable } from '@/components/buttons/Touchable';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useIsCramped } from '@/components/layout/SideBySide';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useShop } from '@/hooks/core/useShop';
import { color, radius, space } from '@/styles/tokens';
import { mayOpen } from '@/utils/routeAccess';

const GROUPS = [
  [
    'daily',
    [
      ['sales', '/sales', 'receipt-text-outline'],
      ['returns', '/returns/create', 'keyboard-return'],
      ['orders', '/orders', 'clipboard-text-clock-outline'],
      ['customers', '/customers', 'account-group-outline'],
      ['batches', '/batches', 'cow'],
      ['expenses', '/expenses', 'cash-minus'],
      ['inventory', '/inventory', 'fridge-outline'],
      ['shifts', '/shifts', 'clock-outline'],
      ['alerts', '/alerts', 'bell-outline'],
    ],
  ],
  [
    'weekly',
    [
      ['reports', '/reports', 'chart-line'],
      ['suppliers', '/suppliers', 'truck-outline'],
      ['purchases', '/purchases', 'basket-outline'],
      ['lots', '/lots', 'fence'],
      ['counts', '/counts', 'clipboard-list-outline'],
      ['conversions', '/conversions', 'knife'],
    ],
  ],
  [
    'rarely',
    [
      ['products', '/products', 'tag-outline'],
      ['monthEnd', '/month-end', 'calendar-check-outline'],
      ['queue', '/queue', 'cloud-sync-outline'],
      ['phone', '/settings/phone', 'account-switch-outline'],
      ['settings', '/settings', 'cog-outline'],
    ],
  ],
] as const;

export default function More(): ReactElement {
  const { t } = useTranslation();
  const { actor } = useShop();
  const columns = 3 - Number(useIsCramped(3)) - Number(useIsCramped(2));
  return (
    <Screen title={t('menu.more')}>
      {GROUPS.map(([group, entries]) => {
        const allowed = entries.filter(([, href]) => mayOpen(actor, href.slice(1)));
        return (
          allowed.length > 0 && (
            <Section key={group} title={t(`menu.${group}`)}>
              <View style={styles.grid}>
                {allowed.map(([name, href, icon]) => (
                  <View key={name} style={[styles.cell, { width: `${100 / columns}%` }]}>
                    <Touchable onPress={() => router.navigate(href)} style={styles.tile}>
                      <Icon name={icon} />
                      <AppText size="small" centred>
                        {t(`menu.${name}`)}
                      </AppText>
                    </Touchable>
                  </View>
                ))}
              </View>
            </Section>
          )
        );
      })}
      <SignOutRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs / 2 },
  cell: { padding: space.xs / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.brandWash,
  },
});
