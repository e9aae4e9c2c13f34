import { searchable, totalBalances, type Customer, type Party } from '@butcher/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAfterKey } from '@/hooks/core/useAfterKey';
import { useShop } from '@/hooks/core/useShop';
import { useParties, type PartyOrder } from '@/hooks/parties/useParties';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { leftToRight } from '@/utils/format';
import { byId, CardList } from '../data/CardList';
import { RecordCard } from '../data/RecordCard';
import { TotalsStrip } from '../data/TotalsStrip';
import { SearchRow } from '../form/SearchRow';
import { Row } from '../layout/Row';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Chips } from '../ui/Chips';
import { balanceWords } from './balanceWords';
import { ContactButtons } from './ContactButtons';

function PartyCard({ kind, party }: { kind: PartyKind; party: Party | Customer }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { id, name, phone, balanceMinor, archived } = party;
  const { label, tone, amountMinor } = balanceWords(kind, balanceMinor, formats);
  const debtor = 'owingSince' in party && balanceMinor > 0 ? party : null;
  return (
    <Row style={styles.party}>
      <View style={styles.card}>
        <RecordCard
          title={name}
          figure={formats.amount(amountMinor)}
          pills={[archived && { label: t('common.archived'), tone: 'neutral' }, { label, tone }]}
          facts={[
            debtor?.owingSince
              ? { icon: 'calendar-clock', text: formats.day(debtor.owingSince) }
              : !!phone && { icon: 'phone-outline', text: leftToRight(phone) },
          ]}
          onPress={() => router.navigate(`/${kind}s/${id}`)}
        />
      </View>
      {debtor && <ContactButtons customer={debtor} />}
    </Row>
  );
}

export function PartyList({ kind, actions }: { kind: PartyKind } & Pick<ScreenProps, 'actions'>): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<PartyOrder>('amount');
  const parties = useParties(kind, order);
  const search = useMemo(
    () => searchable(parties, ({ name, phone }) => `${name} ${phone ?? ''} ${phone?.replace(/\D/g, '') ?? ''}`),
    [parties],
  );
  const found = search(useAfterKey(query));
  const { debtMinor, advanceMinor } = totalBalances(parties);

  return (
    <Screen fixed title={t(`menu.${kind}s`)} actions={actions}>
      <CardList
        items={found}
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
              <SearchRow value={query} onChangeText={setQuery}>
                {kind === 'customer' && debtMinor > 0 && (
                  <Chips
                    choices={(['amount', 'oldest'] as const).map((value) => ({
                      value,
                      label: t(`regulars.order.${value}`),
                    }))}
                    selected={order}
                    onPress={setOrder}
                  />
                )}
              </SearchRow>
            </>
          )
        }
        renderCard={(party) => <PartyCard kind={kind} party={party} />}
        empty={{
          icon: kind === 'supplier' ? 'truck-outline' : 'account-group-outline',
          message: t(query ? 'common.noMatches' : `parties.${kind}.empty`),
        }}
        add={{ label: t(`parties.${kind}.add`), onPress: () => router.navigate(`/${kind}s/create`) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ party: { gap: 0 }, card: { flex: 1 } });
