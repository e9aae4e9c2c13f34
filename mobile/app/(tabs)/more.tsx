import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useShop } from '@/hooks/core/useShop';
import { mayOpen } from '@/utils/routeAccess';

const GROUPS = [
  [
    'selling',
    [
      ['sales', '/sales', 'receipt-text-outline'],
      ['returns', '/returns/create', 'keyboard-return'],
      ['orders', '/orders', 'clipboard-text-clock-outline'],
      ['customers', '/customers', 'account-group-outline'],
      ['shifts', '/shifts', 'clock-outline'],
    ],
  ],
  [
    'stock',
    [
      ['batches', '/batches', 'cow'],
      ['conversions', '/conversions', 'knife'],
      ['purchases', '/purchases', 'basket-outline'],
      ['inventory', '/inventory', 'fridge-outline'],
      ['products', '/products', 'tag-outline'],
    ],
  ],
  [
    'money',
    [
      ['reports', '/reports', 'chart-line'],
      ['alerts', '/alerts', 'bell-outline'],
      ['suppliers', '/suppliers', 'truck-outline'],
      ['expenses', '/expenses', 'cash-minus'],
    ],
  ],
  [
    'account',
    [
      ['queue', '/queue', 'cloud-sync-outline'],
      ['phone', '/settings/phone', 'account-switch-outline'],
      ['settings', '/settings', 'cog-outline'],
    ],
  ],
] as const;

export default function More(): ReactElement {
  const { t } = useTranslation();
  const { actor } = useShop();
  return (
    <Screen title={t('menu.more')}>
      {GROUPS.map(([group, entries]) => (
        <Section key={group} title={t(`menu.${group}`)}>
          {entries.map(
            ([name, href, icon]) =>
              mayOpen(actor, href.slice(1)) && (
                <MenuRow key={name} icon={icon} label={t(`menu.${name}`)} onPress={() => router.navigate(href)} />
              ),
          )}
        </Section>
      ))}
      <SignOutRow />
    </Screen>
  );
}
