import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components/form/fields';
import { FormScreen, leaveSaved } from '@/components/form/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useVatForm } from '@/hooks/reports/useVatForm';

export default function VatSettings(): ReactElement {
  const { t } = useTranslation();
  const form = useVatForm(leaveSaved);
  return (
    <FormScreen form={form} title={t('vatSettings.title')}>
      <NumberField
        control={form.control}
        name="vatPct"
        label={t('vatSettings.rate')}
        hint={t('vatSettings.rateHint')}
        suffix="%"
      />
      <TextField
        control={form.control}
        name="taxNumber"
        label={t('vatSettings.taxNumber')}
        hint={t('vatSettings.taxNumberHint')}
        autoComplete="off"
        autoCorrect={false}
      />
      <Notice tone="warning" message={t('vatSettings.notLinked')} />
    </FormScreen>
  );
}
