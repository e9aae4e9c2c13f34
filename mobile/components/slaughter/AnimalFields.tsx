import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import type { BatchForm } from '@/hooks/slaughter/useBatchForm';
import { useFocusLine } from '@/hooks/slaughter/useFocusLine';
import { usePen } from '@/hooks/slaughter/usePen';
import { NumberField } from '../form/fields';
import { Labelled } from '../form/Labelled';
import { SideBySide } from '../layout/SideBySide';
import { PartyField } from '../parties/PartyField';
import { Chips } from '../ui/Chips';
import { animalChoices } from './animalChoices';
import { LiveBill, LiveDressing, WeightFault } from './LiveBatch';

/** The supplier, or one of the lots in the pen. A shop without a pen is not asked. */
function Source({ form, lotId }: { form: BatchForm; lotId: string }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const pen = usePen();
  const chosen = useRow('lots', lotId);
  const emptied = chosen && !pen.some(({ lot }) => lot.id === lotId) ? [{ lot: chosen, leftCount: 0 }] : [];
  const lots = [...emptied, ...pen];
  return (
    <>
      {lots.length > 0 && (
        <Labelled label={t('lots.source')}>
          <Chips
            choices={[
              ...lots.map(({ lot, leftCount }) => ({
                value: lot.id,
                label: t('lots.choice', {
                  animal: t(`common.animals.${lot.animalType}`),
                  day: formats.day(lot.day),
                  leftCount,
                }),
              })),
              { value: '', label: t('lots.boughtNow') },
            ]}
            selected={lotId}
            onPress={(id) => form.chooseLot(lots.find(({ lot }) => lot.id === id)?.lot ?? null)}
          />
        </Labelled>
      )}
      {!lotId && <PartyField kind="supplier" control={form.control} name="supplierId" />}
    </>
  );
}

/** Where the animals came from, and what they weighed before and after slaughter. */
export function AnimalFields({ form, correcting }: { form: BatchForm; correcting: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const focusLine = useFocusLine(form);
  const [animalType, lotId] = useWatch({ control, name: ['animalType', 'lotId'] });
  const [onlyFiguresLeft] = useState(() => !correcting && !form.resumed && !!(lotId || form.getValues('supplierId')));
  const number = { control, grow: true, required: true, returnKeyType: 'next', submitBehavior: 'submit' } as const;
  const kg = t('units.short.kg');
  return (
    <>
      <Source form={form} lotId={lotId} />
      {!lotId && (
        <Labelled label={t('batches.animal')} required>
          <Chips choices={animalChoices()} selected={animalType} onPress={form.chooseAnimal} />
        </Labelled>
      )}
      <SideBySide>
        <NumberField
          {...number}
          name="headCount"
          label={t('batches.headCount')}
          inputMode="numeric"
          selectTextOnFocus
          autoFocus={onlyFiguresLeft}
          onSubmitEditing={() => setFocus('liveWeightG')}
        />
        <NumberField
          {...number}
          name="liveWeightG"
          label={t('batches.liveWeight')}
          suffix={kg}
          onSubmitEditing={() => setFocus('carcassWeightG')}
        />
        <NumberField
          {...number}
          name="carcassWeightG"
          label={t('batches.carcassWeight')}
          suffix={kg}
          onSubmitEditing={() => (lotId ? focusLine('cuts', 0) : setFocus('costMinor'))}
        />
      </SideBySide>
      <WeightFault code="CARCASS_EXCEEDS_LIVE" />
      {!lotId && <LiveBill form={form} correcting={correcting} />}
      <LiveDressing animalType={animalType} />
    </>
  );
}
