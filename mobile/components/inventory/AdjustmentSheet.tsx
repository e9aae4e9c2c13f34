import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useAdjustmentForm, useOtherBranches, type AdjustmentKind } from '@/hooks/inventory/useAdjustmentForm';
import { usePhotoCapture } from '@/hooks/photos/usePhotoCapture';
import type { StockedProduct } from '@/hooks/products/useProducts';
import { isolate } from '@/utils/format';
import { productName } from '@/utils/productName';
import { FormSheet } from '../dialogs/FormSheet';
import { ChoiceField, DayField, NumberField, TextField } from '../form/fields';
import { PhotoField } from '../photos/PhotoField';
import { AppText } from '../ui/AppText';
import { announceSaved } from '../ui/Notice';

interface AdjustmentSheetProps {
  kind: AdjustmentKind;
  stocked: StockedProduct;
  onClose(): void;
}

export function AdjustmentSheet({
  kind,
  stocked: { product, level, qty },
  onClose,
}: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const branches = useOtherBranches();
  const form = useAdjustmentForm(kind, product, () => {
    announceSaved();
    onClose();
  });
  const { control } = form;
  const photo = usePhotoCapture(control, 'photoFileId');

  return (
    <FormSheet
      form={{ ...form, submit: () => photo.whenReady(form.submit) }}
      title={t(product.isLot ? 'lots.died' : `inventory.${kind}.title`)}
      onClose={onClose}
    >
      <AppText tone="neutral">
        {t('inventory.inBooks', { name: isolate(productName(product)), qty: formats.qty(qty, product.unit) })}
      </AppText>
      {kind === 'transfer' && (
        <ChoiceField
          required
          control={control}
          name="toBranchId"
          label={t('inventory.toBranch')}
          choices={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <NumberField
        required
        control={control}
        name="qty"
        label={t(kind === 'count' ? 'inventory.counted' : 'inventory.qty')}
        hint={kind === 'count' ? t('inventory.countHint') : undefined}
        suffix={t(`units.short.${product.unit}`)}
      />
      {kind === 'count' && !level?.hasAverage && (
        <NumberField
          control={control}
          name="unitCostMinor"
          label={t(`inventory.unitCost.${product.unit}`)}
          hint={t('inventory.unitCostHint')}
          suffix={formats.currency}
        />
      )}
      <TextField
        required
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={product.isLot ? undefined : t(`inventory.${kind}.example`)}
      />
      {kind !== 'count' && can('backdate') && (
        <DayField control={control} name="day" label={t('common.date')} required />
      )}
      {kind === 'waste' && <PhotoField photo={photo} label={t('inventory.photo')} />}
    </FormSheet>
  );
}
