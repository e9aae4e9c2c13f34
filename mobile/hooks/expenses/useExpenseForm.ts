import { fields, type Shift } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { categoryTypedAs } from '@/utils/expenseCategories';
import { NO_DRAWER, typedNumber, typedVat } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useDating } from '../core/useDating';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export const OTHER_CATEGORY = 'other';

type TypedExpense = Record<'amountMinor' | 'vatMinor' | 'category' | 'ownCategory' | 'drawer' | 'day' | 'note', string>;

/** `drawers` are the shifts that it may be paid from. */
export function useExpenseForm(
  drawers: Shift[],
  chosen: Shift | undefined,
  onSaved: () => void,
): SavingForm<TypedExpense> {
  const { t } = useTranslation();
  const { branch, formats } = useShop();
  const { today, daySchema, timeOf } = useDating();
  const id = useNewId();
  const earlier = useRows('expenses').map(({ category }) => category);
  const schema = z
    .object({
      amountMinor: typedNumber(formats.decimals, fields.positiveMoney),
      vatMinor: typedVat(formats.decimals),
      category: z.string().min(1, t('expenses.chooseCategory')),
      ownCategory: z
        .string()
        .transform((typed) => typed.trim() || undefined)
        .pipe(fields.name.optional()),
      drawer: z
        .string()
        .refine(
          (drawer) => drawer === NO_DRAWER || drawers.some((shift) => shift.id === drawer),
          t('expenses.chooseSource'),
        ),
      day: daySchema,
      note: fields.note,
    })
    .refine(({ category, ownCategory }) => category !== OTHER_CATEGORY || ownCategory, {
      path: ['ownCategory'],
      message: t('fieldErrors.empty'),
    });

  return useSavingForm({
    schema,
    // With a drawer open, the owner must say where the money came from: a wrong guess would show as a variance.
    defaults: {
      amountMinor: '',
      vatMinor: '',
      category: '',
      ownCategory: '',
      drawer: chosen?.id ?? (drawers.length > 0 ? '' : NO_DRAWER),
      day: today,
      note: '',
    },
    async save({ amountMinor, vatMinor, category, ownCategory = '', drawer, day, note }, ask) {
      const shift = drawers.find((candidate) => candidate.id === drawer);
      return saveCommand(
        'expense.record',
        {
          id,
          branchId: shift?.branchId ?? branch.id,
          shiftId: shift?.id,
          category: category === OTHER_CATEGORY ? categoryTypedAs(ownCategory, earlier) : category,
          amountMinor,
          vatMinor,
          note,
          happenedAt: await timeOf({ happening: 'payment', day }, ask),
        },
        shift && [{ collection: 'shifts', row: shift }],
      );
    },
    onSaved,
  });
}
