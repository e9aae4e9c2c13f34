import type { Shift } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { OTHER_CATEGORY, useExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { useDrawerChoices, useOpenDrawers } from '@/hooks/shifts/useOpenDrawers';
import { categoryName, EXPENSE_CATEGORIES } from '@/utils/expenseCategories';
import { NO_DRAWER } from '@/utils/formFields';
import { ChoiceField, DayField, NumberField, TextField } from '../form/fields';
import { FormScreen, leaveSaved } from '../form/FormScreen';
import { VatField } from '../form/VatField';
import { Notice } from '../ui/Notice';

/** With a `shift` it is paid from that drawer. Without one the owner chooses. */
export function ExpenseEntry({ shift }: { shift?: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const drawers = useDrawerChoices();
  const open = useOpenDrawers();
  const form = useExpenseForm(shift ? [shift] : open, shift, leaveSaved);
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  return (
    <FormScreen form={form} title={t('expenses.add')}>
      <NumberField control={control} name="amountMinor" label={t('common.amount')} suffix={formats.currency} required />
      <VatField control={control} name="vatMinor" />
      <ChoiceField
        control={control}
        name="category"
        label={t('expenses.category')}
        required
        choices={[
          ...EXPENSE_CATEGORIES.map((value) => ({ value, label: categoryName(value) })),
          { value: OTHER_CATEGORY, label: t('expenses.other') },
        ]}
      />
      {category === OTHER_CATEGORY && (
        <TextField control={control} name="ownCategory" label={t('expenses.ownCategory')} required autoFocus />
      )}
      {!shift && <DayField control={control} name="day" label={t('common.date')} required />}
      {shift ? (
        <Notice tone="info" message={t('expenses.leavesDrawer')} />
      ) : (
        <ChoiceField
          control={control}
          name="drawer"
          label={t('expenses.paidFrom')}
          required
          choices={[{ value: NO_DRAWER, label: t('expenses.noDrawer') }, ...drawers]}
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}
