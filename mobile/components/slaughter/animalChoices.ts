import { ANIMAL_TYPES, type AnimalType } from '@butcher/domain';
import { i18n } from '@/locales';
import type { Choice } from '../ui/Chips';

export const animalChoices = (): Choice<AnimalType>[] =>
  ANIMAL_TYPES.map((value) => ({ value, label: i18n.t(`common.animals.${value}`) }));
