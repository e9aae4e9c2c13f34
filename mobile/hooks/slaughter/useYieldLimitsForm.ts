import { ANIMAL_TYPES, type AnimalType } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import { blankOr, typedPercent } from '@/utils/formFields';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedLimits = { minYieldPct: string; minCutYieldPct: string; byAnimal: Record<AnimalType, string> };

const schema = z.object({
  minYieldPct: typedPercent(),
  minCutYieldPct: blankOr(typedPercent()),
  byAnimal: z.record(z.enum(ANIMAL_TYPES), blankOr(typedPercent())),
});

export function useYieldLimitsForm(onSaved: () => void): SavingForm<TypedLimits> {
  const { settings } = useShop();
  const { minYieldPct, minCutYieldPct, minYieldPctByAnimal } = settings;
  return useSavingForm<TypedLimits, z.output<typeof schema>>({
    schema,
    defaults: {
      minYieldPct: String(minYieldPct),
      minCutYieldPct: String(minCutYieldPct ?? ''),
      byAnimal: Object.fromEntries(ANIMAL_TYPES.map((animal) => [animal, String(minYieldPctByAnimal[animal] ?? '')])),
    },
    async save({ byAnimal, ...limits }, _ask, wasEdited) {
      const edited = editedOnly(byAnimal, (animal) => wasEdited(`byAnimal.${animal}`));
      const merged = { ...(await freshRow('settings', settings)).minYieldPctByAnimal, ...edited };
      const kept = Object.fromEntries(Object.entries(merged).filter(([, pct]) => pct !== null));
      return saveCommand('settings.update', { ...editedOnly(limits, wasEdited), minYieldPctByAnimal: kept });
    },
    onSaved,
  });
}
