import { valueDigits } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { RecordCard } from '@/components/data/RecordCard';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Screen } from '@/components/layout/Screen';
import { LabelDialog, LabelTrial, NewLayoutDialog } from '@/components/sales/ScaleLayouts';
import { AppText } from '@/components/ui/AppText';
import { useShop } from '@/hooks/core/useShop';
import { saveLayout } from '@/hooks/sales/useScaleLayouts';

export default function ScaleLabelSettings(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useShop();
  const layouts = settings.scaleLabels;
  const [adding, setAdding] = useState<'fromLabel' | 'byHand' | null>(null);
  const [removing, setRemoving] = useState<string | null>(null);
  return (
    <Screen title={t('scaleLabels.title')}>
      <AppText tone="neutral">{t('scaleLabels.intro')}</AppText>
      {layouts.map((layout, index) => (
        <RecordCard
          key={index}
          title={t('scaleLabels.layout', { prefix: layout.prefix })}
          figure={t(`scaleLabels.values.${layout.value}`)}
          facts={[
            {
              icon: 'barcode',
              text: t('scaleLabels.digits', {
                item: layout.itemDigits,
                skip: layout.skipDigits,
                value: valueDigits(layout),
              }),
            },
            layout.decimals !== undefined && {
              icon: 'decimal',
              text: `${t('scaleLabels.decimals')}: ${layout.decimals}`,
            },
          ]}
        >
          <ActionButton kind="quiet" label={t('common.remove')} onPress={() => setRemoving(layout.prefix)} />
        </RecordCard>
      ))}
      <ActionButton icon="barcode-scan" label={t('scaleLabels.fromLabel')} onPress={() => setAdding('fromLabel')} />
      <ActionButton kind="secondary" icon="plus" label={t('scaleLabels.add')} onPress={() => setAdding('byHand')} />
      {layouts.length > 0 && <LabelTrial />}
      {adding === 'fromLabel' && <LabelDialog onClose={() => setAdding(null)} />}
      {adding === 'byHand' && <NewLayoutDialog onClose={() => setAdding(null)} />}
      {removing && (
        <ConfirmDialog
          danger
          icon="delete-outline"
          message={t('scaleLabels.removeQuestion', { prefix: removing })}
          confirmLabel={t('common.remove')}
          onConfirm={() => saveLayout(settings, removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}
