import { isOneOf, PAY_OUT_DESTINATIONS, supplierNamedIn, type Confirmation, type Payload } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow, useRows } from '@/hooks/core/useBooks';
import { useSave, type Saving } from '@/hooks/core/useSave';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { usePartyChoices } from '@/hooks/parties/usePartyChoices';
import { saveCommand } from '@/services/core/openBooks';
import { space } from '@/styles/tokens';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { RecordCard } from '../data/RecordCard';
import { PickDialog } from '../dialogs/PickDialog';
import { SideBySide } from '../layout/SideBySide';
import { Notice } from '../ui/Notice';

function answering({ id }: Confirmation, saving: Saving, status: Payload<'confirmation.answer'>['status']): () => void {
  return () => void saving.run(() => saveCommand('confirmation.answer', { ids: [id], status }));
}

function BookButtons({ payOut, saving }: { payOut: Confirmation; saving: Saving }): ReactElement {
  const { t } = useTranslation();
  const likely = supplierNamedIn(payOut.reason, useRows('suppliers'));
  const choices = usePartyChoices('supplier');
  const [choosing, setChoosing] = useState(false);
  const book = (supplierId: string): void =>
    void saving.run(() => saveCommand('confirmation.book', { refId: payOut.refId, supplierId }));
  return (
    <>
      {likely && (
        <ActionButton
          label={t('alerts.confirming.bookTo', { name: isolate(likely.name) })}
          busy={saving.busy}
          onPress={() => book(likely.id)}
        />
      )}
      <SideBySide>
        <ActionButton
          grow={1}
          kind="quiet"
          label={t('alerts.confirming.notPaid')}
          onPress={answering(payOut, saving, 'missing')}
        />
        <ActionButton
          grow={1}
          kind="secondary"
          label={t(likely ? 'alerts.confirming.otherSupplier' : 'alerts.confirming.chooseSupplier')}
          onPress={() => setChoosing(true)}
        />
      </SideBySide>
      {choosing && (
        <PickDialog
          title={t('alerts.confirming.chooseSupplier')}
          options={choices}
          emptyMessage={t('shifts.noSuppliers')}
          onPick={book}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function Answers({ confirmation, saving }: { confirmation: Confirmation; saving: Saving }): ReactElement | null {
  const { t } = useTranslation();
  const { kind, status, supplierId } = confirmation;
  if (supplierId)
    return (
      <ActionButton
        kind="quiet"
        label={t('alerts.confirming.seeAccount')}
        onPress={() => router.navigate(`/suppliers/${supplierId}`)}
      />
    );
  if (status !== 'open')
    return (
      <ActionButton
        kind="quiet"
        label={t('alerts.confirming.takeBack')}
        onPress={answering(confirmation, saving, 'open')}
      />
    );
  if (kind === 'supplier') return <BookButtons payOut={confirmation} saving={saving} />;
  const isMoney = kind !== 'newCustomer';
  return (
    <SideBySide>
      {isMoney ? (
        <ActionButton
          grow={1}
          kind="quiet"
          label={t('alerts.confirming.missing')}
          onPress={answering(confirmation, saving, 'missing')}
        />
      ) : (
        <ActionButton
          grow={1}
          kind="quiet"
          label={t('alerts.confirming.seeAccount')}
          onPress={() => router.navigate(`/customers/${confirmation.refId}`)}
        />
      )}
      <ActionButton
        grow={1}
        kind="secondary"
        icon="check"
        label={t(isMoney ? 'alerts.confirming.arrived' : 'alerts.confirming.known')}
        busy={saving.busy}
        onPress={answering(confirmation, saving, 'confirmed')}
      />
    </SideBySide>
  );
}

export function ConfirmationCard({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const saving = useSave();
  const { kind, status, reason } = confirmation;
  const customer = useRow('customers', confirmation.customerId);
  const supplier = useRow('suppliers', confirmation.supplierId);
  const title = t(`alerts.confirming.kinds.${kind}`);
  // A pay-out with no reason typed carries the name of its destination.
  const onlyRepeatsTitle = isOneOf(PAY_OUT_DESTINATIONS, kind) && reason === t(`shifts.destinations.${kind}`);
  const subject = supplier?.name ?? customer?.name ?? reason;
  return (
    <RecordCard
      title={title}
      figure={formats.amount(kind === 'newCustomer' ? (customer?.balanceMinor ?? 0) : confirmation.amountMinor)}
      facts={[
        { icon: 'clock-outline', text: formats.dateTime(confirmation.createdAt) },
        { icon: 'account-outline', text: personName(confirmation.createdBy) },
        !!subject && !onlyRepeatsTitle && { icon: 'text', text: subject },
      ]}
      pills={[
        status === 'confirmed' && { label: t('alerts.confirming.confirmed'), tone: 'success' },
        status === 'missing' && { label: t('alerts.confirming.missing'), tone: 'danger' },
      ]}
    >
      <Notice message={saving.error} />
      <View style={styles.actions}>
        <Answers confirmation={confirmation} saving={saving} />
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm, paddingVertical: space.xs } });
