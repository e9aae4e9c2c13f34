import {
  fields,
  roundToCashStep,
  tenderedBy,
  TILL_METHODS,
  type Sale,
  type Tender,
  type TillMethod,
} from '@butcher/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedRetender = { method: TillMethod; customerId: string; reason: string };

interface RetenderForm {
  form: SavingForm<TypedRetender>;
  /** The sale as it was on opening. */
  sale: Sale;
  methods: TillMethod[];
  tender: Tender;
}

/** The whole sale but its deposit, paid by one other method. */
export function useRetenderForm(found: Sale, onSaved: () => void): RetenderForm {
  const { t } = useTranslation();
  const { cashStepMinor } = useShop().settings;
  const id = useNewId();
  const [sale] = useState(found);
  const deposits = sale.tenders.filter(({ method }) => method === 'deposit');
  const paid = sale.tenders.filter(({ method }) => method !== 'deposit');
  const methods = TILL_METHODS.filter((method) => paid.some((tender) => tender.method !== method));
  const linesMinor = sale.totalMinor - sale.roundingMinor - tenderedBy(deposits, 'deposit');
  const tenderBy = (method: TillMethod): Tender => ({
    method,
    amountMinor: method === 'cash' ? roundToCashStep(linesMinor, cashStepMinor) : linesMinor,
  });

  const form = useSavingForm({
    schema: z
      .object({ method: z.enum(TILL_METHODS), customerId: z.string(), reason: fields.reason })
      .refine(({ method, customerId }) => method !== 'credit' || customerId, {
        path: ['customerId'],
        message: t('failures.CUSTOMER_REQUIRED'),
      }),
    defaults: { method: methods[0] ?? 'cash', customerId: sale.customerId ?? '', reason: '' },
    save: ({ method, customerId, reason }) =>
      saveCommand('sale.retender', {
        ...{ id, saleId: sale.id, reason, tenders: [tenderBy(method), ...deposits] },
        customerId: method === 'credit' ? customerId : sale.customerId,
      }),
    onSaved,
  });
  return { form, sale, methods, tender: tenderBy(useWatch({ control: form.control, name: 'method' })) };
}
