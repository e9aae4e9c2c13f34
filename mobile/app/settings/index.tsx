import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Fact } from '@/components/data/Fact';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { usePersonName, useShop } from '@/hooks/core/useShop';

const OWNERS_PAGES = [
  ['settings.business', '/settings/business', 'pencil'],
  ['branches.title', '/settings/branches', 'storefront-outline'],
  ['team.title', '/settings/team', 'account-multiple-outline'],
  ['thresholds.title', '/settings/thresholds', 'tune-variant'],
  ['settings.yields', '/settings/yields', 'cow'],
  ['settings.scaleLabels', '/settings/scale-labels', 'barcode'],
  ['vatSettings.title', '/settings/vat', 'percent-outline'],
  ['monthEnd.title', '/month-end', 'calendar-check-outline'],
  ['settings.backups', '/settings/backups', 'backup-restore'],
] as const;

export default function SettingsMenu(): ReactElement {
  const { t } = useTranslation();
  const { actor, business, can } = useShop();
  const personName = usePersonName();
  return (
    <Screen title={t('menu.settings')}>
      {can('manageBusiness') && (
        <Section title={business.name}>
          {OWNERS_PAGES.map(([label, href, icon]) => (
            <MenuRow key={href} icon={icon} label={t(label)} onPress={() => router.navigate(href)} />
          ))}
        </Section>
      )}
      <Section title={t('settings.language')}>
        <LanguageChips />
      </Section>
      <Section title={t('menu.account')}>
        <Fact label={t(`common.roles.${actor.role}`)} value={personName(actor.userId)} />
        <SignOutRow />
        <MenuRow
          danger
          icon="delete-forever-outline"
          label={t('settings.deleteAccount')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </Section>
    </Screen>
  );
}
