import type { Sale } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { useRetenderForm } from '@/hooks/sales/useRetenderForm';
import { tenderWords } from '@/hooks/sales/useSaleWording';
import { Fact } from '../data/Fact';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, TextField } from '../form/fields';
import { PartyField } from '../parties/PartyField';

export function RetenderDialog({ sale: found, onClose }: { sale: Sale; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { form, sale, methods, tender } = useRetenderForm(found, onClose);
  const { control } = form;
  return (
    <FormDialog form={form} title={t('retender.title')} onClose={onClose}>
      <Fact label={t('retender.rungAs')} value={tenderWords(sale.tenders, formats)} />
      <ChoiceField
        control={control}
        name="method"
        label={t('retender.reallyPaid')}
        hint={tenderWords([tender], formats)}
        choices={methods.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
      />
      {tender.method === 'credit' && <PartyField kind="customer" control={control} name="customerId" />}
      <TextField control={control} name="reason" label={t('common.reason')} required />
    </FormDialog>
  );
}
