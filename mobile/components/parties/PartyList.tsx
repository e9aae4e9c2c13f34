import { searchIn, totalBalances } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useParties } from '@/hooks/parties/useParties';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { leftToRight } from '@/utils/format';
import { byId, CardList } from '../data/CardList';
import { RecordCard } from '../data/RecordCard';
import { TotalsStrip } from '../data/TotalsStrip';
import { SearchBox } from '../form/TextBox';
import { Screen, type ScreenProps } from '../layout/Screen';
import { balanceWords } from './balanceWords';

export function PartyList({ kind, actions }: { kind: PartyKind } & Pick<ScreenProps, 'actions'>): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [query, setQuery] = useState('');
  const parties = useParties(kind);
  const { debtMinor, advanceMinor } = totalBalances(parties);

  return (
    <Screen fixed title={t(`menu.${kind}s`)} actions={actions}>
      <CardList
        items={searchIn(
          parties,
          query,
          (party) => `${party.name} ${party.phone ?? ''} ${party.phone?.replace(/\D/g, '') ?? ''}`,
        )}
        keyOf={byId}
        header={
          parties.length > 0 && (
            <>
              <TotalsStrip
                totals={[
                  { label: t(`parties.${kind}.debts`), value: formats.money(debtMinor) },
                  { label: t('parties.advances'), value: formats.money(advanceMinor) },
                ]}
              />
              <SearchBox value={query} onChangeText={setQuery} />
            </>
          )
        }
        renderCard={({ id, name, phone, balanceMinor, archived }) => {
          const { label, tone, amountMinor } = balanceWords(kind, balanceMinor, formats);
          return (
            <RecordCard
              title={name}
              figure={formats.amount(amountMinor)}
              pills={[archived && { label: t('common.archived'), tone: 'neutral' }, { label, tone }]}
              facts={[!!phone && { icon: 'phone-outline', text: leftToRight(phone) }]}
              onPress={() => router.navigate(`/${kind}s/${id}`)}
            />
          );
        }}
        empty={{
          icon: kind === 'supplier' ? 'truck-outline' : 'account-group-outline',
          message: t(query ? 'common.noMatches' : `parties.${kind}.empty`),
        }}
        add={{ label: t(`parties.${kind}.add`), onPress: () => router.navigate(`/${kind}s/create`) }}
      />
    </Screen>
  );
}
