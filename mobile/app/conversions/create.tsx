import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen, SaveFault } from '@/components/form/DraftScreen';
import { OnHand } from '@/components/inventory/OnHand';
import { ConversionOutcome } from '@/components/slaughter/ConversionOutcome';
import { CutEditor } from '@/components/slaughter/CutEditor';
import { DayAndBranch } from '@/components/slaughter/DayAndBranch';
import { LiveMargin, MarginsContext } from '@/components/slaughter/Margins';
import { announceSaved } from '@/components/ui/Notice';
import { useConversionForm } from '@/hooks/slaughter/useConversionForm';
import { useLiveConversion } from '@/hooks/slaughter/useLiveFigures';

export default function NewConversion(): ReactElement {
  const { t } = useTranslation();
  const form = useConversionForm((id) => {
    announceSaved();
    router.replace(`/conversions/${id}`);
  });
  const { margins, total, lossG, hasBothSides } = useLiveConversion(form);
  const status = <SaveFault control={form.control} missing={!hasBothSides && t('conversions.needsBoth')} />;
  return (
    <DraftScreen title={t('conversions.add')} form={form} status={status}>
      <DayAndBranch control={form.control} />
      <CutEditor form={form} list="inputs" Note={OnHand} />
      <MarginsContext value={margins}>
        <CutEditor form={form} list="outputs" Note={LiveMargin} />
      </MarginsContext>
      {total && <ConversionOutcome total={total} lossG={lossG} />}
    </DraftScreen>
  );
}
