import type { Customer, Party } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingIds } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { usePartyEntries } from '@/hooks/parties/useParties';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { leftToRight } from '@/utils/format';
import { paymentSlip } from '@/utils/receipt';
import type { Action } from '@/utils/screenParts';
import { ActionButton } from '../buttons/ActionButton';
import { byId, CardList } from '../data/CardList';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { Printable } from '../sales/ReceiptActions';
import { AppText } from '../ui/AppText';
import { balanceWords } from './balanceWords';
import { ContactButtons } from './ContactButtons';
import { CustomerTerms } from './CustomerTerms';
import { EntryCard } from './EntryCard';
import { PayBackButton } from './PayBackButton';
import { PaymentSheet } from './PaymentSheet';

export function PartyAccount({ kind, party }: { kind: PartyKind; party: Party | Customer }): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const { id, name, phone } = party;
  const customer = 'prices' in party ? party : null;
  const entries = usePartyEntries(kind, id);
  const pendingIds = usePendingIds();
  const [paying, setPaying] = useState(false);
  const { label, tone, amountMinor } = balanceWords(kind, party.balanceMinor, formats);
  const edit: Required<Action> = {
    icon: 'pencil',
    label: t('common.edit'),
    onPress: () => router.navigate(`/${kind}s/edit/${id}`),
  };

  return (
    <Screen fixed title={name} actions={can('manageAccounts') ? [edit] : []}>
      <CardList
        items={entries}
        keyOf={byId}
        header={
          <>
            <Headline
              value={formats.money(amountMinor)}
              pills={[{ label, tone }, party.archived && { label: t('common.archived'), tone: 'neutral' }]}
            />
            <Row style={styles.contact}>
              <View style={styles.phone}>
                <Fact label={t('parties.phone')} value={phone && leftToRight(phone)} />
              </View>
              {customer && <ContactButtons customer={customer} />}
            </Row>
            <ActionButton icon="cash" label={t(`parties.${kind}.pay`)} onPress={() => setPaying(true)} />
            {customer && <PayBackButton customer={customer} />}
            {customer && <CustomerTerms customer={customer} />}
            {can('manageAccounts') && (
              <ActionButton
                kind="secondary"
                icon="file-document-outline"
                label={t('statement.title')}
                onPress={() => router.navigate(`/${kind}s/statement/${id}`)}
              />
            )}
            {kind === 'supplier' && (
              <ActionButton
                kind="secondary"
                icon="basket-plus-outline"
                label={t('purchases.add')}
                onPress={() => router.navigate(`/purchases/create?supplierId=${id}`)}
              />
            )}
            <Section title={t(can('seeEverything') ? 'parties.entries' : 'parties.ownEntries')}>
              {can('correctAnything') && entries.rows.length > 0 && (
                <AppText size="caption" tone="neutral">
                  {t('parties.entriesHint')}
                </AppText>
              )}
            </Section>
          </>
        }
        renderCard={(entry) => {
          const card = (
            <EntryCard
              entry={entry}
              pending={pendingIds.has(entry.id) || (entry.refId !== null && pendingIds.has(entry.refId))}
            />
          );
          if (entry.kind !== 'repayment') return card;
          const title = t('parties.kinds.repayment');
          return (
            <Printable source={{ customerId: id, make: (words) => paymentSlip(title, entry, words) }}>{card}</Printable>
          );
        }}
        empty={{ icon: 'book-open-outline', message: t(`parties.${kind}.noEntries`) }}
      />
      {paying && <PaymentSheet kind={kind} party={party} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ contact: { gap: 0 }, phone: { flex: 1 } });
