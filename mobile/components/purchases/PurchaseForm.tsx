import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { usePurchaseForm } from '@/hooks/purchases/usePurchaseForm';
import { isolate } from '@/utils/format';
import { Fact } from '../data/Fact';
import { DraftScreen, SaveFault } from '../form/DraftScreen';
import { DayField } from '../form/fields';
import { leaveSaved } from '../form/FormScreen';
import { PartyField } from '../parties/PartyField';
import { AppText } from '../ui/AppText';
import { PurchaseLines } from './PurchaseLines';

export function PurchaseForm({ supplierId }: { supplierId?: string }): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const { form, unitCostsMinor, totalMinor } = usePurchaseForm(supplierId ?? null, leaveSaved);

  return (
    <DraftScreen form={form} status={<SaveFault control={form.control} />} title={t('purchases.add')}>
      <AppText tone="neutral">{t('purchases.purchaseHint', { branch: isolate(branch.name) })}</AppText>
      <PartyField kind="supplier" control={form.control} name="supplierId" />
      <DayField control={form.control} name="day" label={t('common.date')} required />
      <PurchaseLines control={form.control} unitCostsMinor={unitCostsMinor} />
      <Fact bold label={t('common.total')} value={formats.money(totalMinor)} />
    </DraftScreen>
  );
}
