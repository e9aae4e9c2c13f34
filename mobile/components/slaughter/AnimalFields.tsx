import { ANIMAL_TYPES } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import type { BatchForm } from '@/hooks/slaughter/useBatchForm';
import { NumberField } from '../form/fields';
import { Labelled } from '../form/Labelled';
import { SideBySide } from '../layout/SideBySide';
import { PartyField } from '../parties/PartyField';
import { Chips } from '../ui/Chips';
import { LiveDressing, WeightFault } from './LiveBatch';

/** What was bought, from whom, and what it weighed before and after slaughter. */
export function AnimalFields({ form }: { form: BatchForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { currency } = useShop().formats;

  const animalType = useWatch({ control, name: 'animalType' });

  const number = { control, grow: true, required: true };
  return (
    <>
      <PartyField kind="supplier" control={control} name="supplierId" />
      <Labelled label={t('batches.animal')} required>
        <Chips
          choices={ANIMAL_TYPES.map((value) => ({ value, label: t(`common.animals.${value}`) }))}
          selected={animalType}
          onPress={(chosen) => chosen !== animalType && form.chooseAnimal(chosen)}
        />
      </Labelled>
      <SideBySide>
        <NumberField {...number} name="headCount" label={t('batches.headCount')} inputMode="numeric" />
        <NumberField {...number} name="costMinor" label={t('batches.cost')} suffix={currency} />
      </SideBySide>
      <SideBySide>
        <NumberField {...number} name="liveWeightG" label={t('batches.liveWeight')} suffix={t('units.short.kg')} />
        <NumberField
          {...number}
          name="carcassWeightG"
          label={t('batches.carcassWeight')}
          suffix={t('units.short.kg')}
        />
      </SideBySide>
      <WeightFault code="CARCASS_EXCEEDS_LIVE" />
      <LiveDressing />
    </>
  );
}
