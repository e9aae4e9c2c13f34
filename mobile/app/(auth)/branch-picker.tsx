import { can } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeclineRow } from '@/components/auth/DeclineRow';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBooks, useRows } from '@/hooks/core/useBooks';
import { useBranchChoice } from '@/hooks/core/useStage';

export default function BranchPicker(): ReactElement {
  const { t } = useTranslation();
  const { branches, chosen, choose } = useBranchChoice();
  const [business] = useRows('business');
  const actor = useBooks((books) => books?.actor);
  // Someone who joined by the owner's code was not invited unasked.
  const wasMailed = useRows('members').some(({ userId, email }) => userId === actor?.userId && email);
  const mayDecline = wasMailed && !!actor && !can(actor, 'manageBusiness');
  const enter = (id: string): void => {
    choose(id);
    router.dismissTo('/');
  };
  return (
    <Screen
      root={!chosen}
      title={t('auth.chooseBranch')}
      footer={
        !chosen && (
          <>
            {mayDecline && business && <DeclineRow business={business} />}
            <SignOutRow />
          </>
        )
      }
    >
      <Section title={business?.name}>
        {branches.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon={id === chosen?.id ? 'check-circle' : 'storefront-outline'}
            label={name}
            onPress={() => enter(id)}
          />
        ))}
      </Section>
      {branches.length === 0 && <EmptyState icon="storefront-outline" message={t('auth.noBranches')} />}
    </Screen>
  );
}
