import type { FieldValues } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { useTable } from '../core/useBooks';
import type { SavingForm } from '../core/useSavingForm';
import type { LineLists, ListName } from './cutLines';

export type FocusLine = (list: ListName, index: number) => void;

/** Moves the cursor to a line's first field, so that a list is typed from top to bottom with the Next key. */
export function useFocusLine<Typed extends FieldValues>(form: SavingForm<Typed>): FocusLine {
  const { getValues, setFocus } = form as unknown as SavingForm<LineLists>;
  const products = useTable('products').rows;
  return useLatestCallback(function focusLine(list: ListName, index: number): void {
    const line = getValues(list)[index];
    if (line) setFocus(`${list}.${index}.${products.get(line.productId)?.unit === 'piece' ? 'pieces' : 'weightG'}`);
    else if (list === 'cuts') focusLine('byProducts', 0);
  });
}
