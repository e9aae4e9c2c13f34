import { useRows } from '../core/useBooks';

export function useSupplierChoices(): { value: string; label: string }[] {
  return useRows('suppliers')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
