import { usualYields, type AnimalType, type UsualYields } from '@butcher/domain';
import { useMemo } from 'react';
import { useRow } from '../core/useBooks';

/** What this shop usually gets from the animal, leaving out the batch that is being judged. */
export function useUsualYields(animalType: AnimalType, exceptId?: string): UsualYields | null {
  const recent = useRow('cutLists', animalType)?.recent;
  return useMemo(() => usualYields(recent?.filter(({ id }) => id !== exceptId) ?? []), [recent, exceptId]);
}
