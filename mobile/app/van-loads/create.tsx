import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen, SaveFault } from '@/components/form/DraftScreen';
import { ChoiceField, DayField, TextField } from '@/components/form/fields';
import { OnHand } from '@/components/inventory/OnHand';
import { StockSheet } from '@/components/inventory/StockSheet';
import { SideBySide } from '@/components/layout/SideBySide';
import { announceSaved } from '@/components/ui/Notice';
import { useOtherBranches } from '@/hooks/inventory/useAdjustmentForm';
import { useVanForm } from '@/hooks/inventory/useVanForm';

export default function NewVanLoad(): ReactElement {
  const { t } = useTranslation();
  const branches = useOtherBranches();
  const form = useVanForm((id) => {
    announceSaved();
    router.replace(`/van-loads/${id}`);
  });
  const { control } = form;
  return (
    <DraftScreen
      title={t('van.add')}
      form={form}
      status={<SaveFault control={control} missing={!form.isDirty && t('counts.needsLine')} />}
    >
      <ChoiceField
        required
        control={control}
        name="toBranchId"
        label={t('inventory.toBranch')}
        choices={branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SideBySide>
        <DayField grow required control={control} name="day" label={t('common.date')} />
        <TextField grow required control={control} name="reason" label={t('common.reason')} />
      </SideBySide>
      <StockSheet form={form} Note={OnHand} />
    </DraftScreen>
  );
}
