import { compareText } from '@butcher/domain';
import { useRows } from '../core/useBooks';

export function useSupplierChoices(): { value: string; label: string }[] {
  return useRows('suppliers')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareText(a.label, b.label));
}
