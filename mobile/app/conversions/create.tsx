import { stockLevelId, type Product } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen, SaveFault } from '@/components/form/DraftScreen';
import { ConversionOutcome } from '@/components/slaughter/ConversionOutcome';
import { CutEditor } from '@/components/slaughter/CutEditor';
import { DayAndBranch } from '@/components/slaughter/DayAndBranch';
import { LiveMargin, MarginsContext } from '@/components/slaughter/Margins';
import { AppText } from '@/components/ui/AppText';
import { announce } from '@/components/ui/Notice';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useConversionForm } from '@/hooks/slaughter/useConversionForm';
import { useLiveConversion } from '@/hooks/slaughter/useLiveFigures';

function OnHand({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const level = useRow('stockLevels', stockLevelId(branch.id, product.id));
  return (
    <AppText size="caption" tone="neutral">
      {t('conversions.onHand', { qty: formats.qty(level?.qty ?? 0, product.unit) })}
    </AppText>
  );
}

export default function NewConversion(): ReactElement {
  const { t } = useTranslation();
  const form = useConversionForm((id) => {
    announce(t('common.saved'));
    router.replace(`/conversions/${id}`);
  });
  const { margins, total, lossG, hasBothSides } = useLiveConversion(form.control);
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
