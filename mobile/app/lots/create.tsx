import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftScreen, SaveFault } from '@/components/form/DraftScreen';
import { ChoiceField, DayField } from '@/components/form/fields';
import { PartyField } from '@/components/parties/PartyField';
import { animalChoices } from '@/components/slaughter/animalChoices';
import { BillFields } from '@/components/slaughter/BillFields';
import { HeadAndWeight } from '@/components/slaughter/LotSheets';
import { AppText } from '@/components/ui/AppText';
import { announceSaved } from '@/components/ui/Notice';
import { useShop } from '@/hooks/core/useShop';
import { billTotal } from '@/hooks/slaughter/animalBill';
import { gramsSoFar, numberSoFar } from '@/hooks/slaughter/cutLines';
import { useLotForm } from '@/hooks/slaughter/useLotForms';

export default function NewLot(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const form = useLotForm((id) => {
    announceSaved();
    router.replace(`/lots/${id}`);
  });
  const { control } = form;
  const [basis, cost, weight] = useWatch({ control, name: ['costBasis', 'costMinor', 'liveWeightG'] });
  const typedMinor = numberSoFar(cost, formats.decimals);
  return (
    <DraftScreen title={t('lots.add')} form={form} status={<SaveFault control={control} />}>
      <AppText tone="neutral">{t('lots.hint')}</AppText>
      <PartyField kind="supplier" control={control} name="supplierId" />
      <DayField control={control} name="day" label={t('common.date')} required />
      <ChoiceField required control={control} name="animalType" label={t('batches.animal')} choices={animalChoices()} />
      <HeadAndWeight control={control} />
      <BillFields
        control={control}
        bases={['total', 'live']}
        totalMinor={typedMinor === null ? null : billTotal(basis, typedMinor, { liveWeightG: gramsSoFar(weight) })}
      />
    </DraftScreen>
  );
}
