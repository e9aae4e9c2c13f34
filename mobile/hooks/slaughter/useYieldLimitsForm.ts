import { ANIMAL_TYPES, type AnimalType } from '@butcher/domain';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { blankOr, typedPercent } from '@/utils/formFields';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedLimits = { minYieldPct: string; minCutYieldPct: string; byAnimal: Record<AnimalType, string> };

const schema = z.object({
  minYieldPct: typedPercent(),
  minCutYieldPct: blankOr(typedPercent()),
  byAnimal: z.record(z.enum(ANIMAL_TYPES), blankOr(typedPercent())),
});

export function useYieldLimitsForm(onSaved: () => void): SavingForm<TypedLimits> {
  const { minYieldPct, minCutYieldPct, minYieldPctByAnimal } = useShop().settings;
  return useSavingForm<TypedLimits, z.output<typeof schema>>({
    schema,
    defaults: {
      minYieldPct: String(minYieldPct),
      minCutYieldPct: String(minCutYieldPct ?? ''),
      byAnimal: Object.fromEntries(ANIMAL_TYPES.map((animal) => [animal, String(minYieldPctByAnimal[animal] ?? '')])),
    },
    save: ({ byAnimal, ...limits }) =>
      saveCommand('settings.update', {
        ...limits,
        minYieldPctByAnimal: Object.fromEntries(Object.entries(byAnimal).filter(([, pct]) => pct !== null)),
      }),
    onSaved,
  });
}
