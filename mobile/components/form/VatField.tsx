import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { NumberField, type Bound } from './fields';

/** The VAT within a bill. A shop that charges none is not asked. */
export function VatField<Typed extends FieldValues>(bound: Bound<Typed>): ReactElement | null {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  if (!settings.vatPct) return null;
  return <NumberField {...bound} label={t('tax.included')} hint={t('tax.includedHint')} suffix={formats.currency} />;
}
