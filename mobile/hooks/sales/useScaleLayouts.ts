import {
  checkedLabel,
  fields,
  layoutThatReads,
  scaleLabelLayoutSchema,
  westernDigits,
  type ScaleLabelLayout,
  type Settings,
} from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import type { SaveResult } from '@/services/sync/syncEngine';
import { blankOr, typedNumber, typedQty } from '@/utils/formFields';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedLayout = {
  prefix: string;
  itemDigits: string;
  skipDigits: string;
  decimals: string;
  value: ScaleLabelLayout['value'];
};

/** Removes the layout of a prefix, or with `layout` puts that in its place. */
export async function saveLayout(settings: Settings, prefix: string, layout?: ScaleLabelLayout): Promise<SaveResult> {
  const others = (await freshRow('settings', settings)).scaleLabels.filter((other) => other.prefix !== prefix);
  return saveCommand('settings.update', { scaleLabels: layout ? [...others, layout] : others });
}

export function useNewLayoutForm(onSaved: () => void): SavingForm<TypedLayout> {
  const { t } = useTranslation();
  const { settings } = useShop();
  const layouts = settings.scaleLabels;
  const rules = scaleLabelLayoutSchema.shape;
  return useSavingForm({
    schema: z
      .object({
        prefix: z
          .string()
          .transform((typed) => westernDigits(typed).trim())
          .refine((prefix) => rules.prefix.safeParse(prefix).success, t('scaleLabels.prefixInvalid'))
          .refine((prefix) => layouts.every((other) => other.prefix !== prefix), t('scaleLabels.prefixTaken')),
        itemDigits: typedNumber(0, rules.itemDigits),
        skipDigits: typedNumber(0, rules.skipDigits),
        value: rules.value,
        decimals: blankOr(typedNumber(0, rules.decimals.unwrap())).transform((decimals) => decimals ?? undefined),
      })
      .refine(
        (layout) => !rules.prefix.safeParse(layout.prefix).success || scaleLabelLayoutSchema.safeParse(layout).success,
        {
          path: ['itemDigits'],
          message: t('scaleLabels.noRoom'),
        },
      ),
    defaults: { prefix: '', itemDigits: '5', skipDigits: '0', decimals: '', value: 'weight' },
    save: (layout) => saveLayout(settings, layout.prefix, layout),
    onSaved,
  });
}

type TypedLabel = Record<'label' | 'plu' | 'figure', string> & Pick<ScaleLabelLayout, 'value'>;

/** Works a layout out from one label and what is printed on it. It replaces any other with the same first digits. */
export function useLabelForm(onSaved: () => void): SavingForm<TypedLabel> {
  const { t } = useTranslation();
  const { settings, formats } = useShop();
  const label = z.string().transform((typed, context) => {
    const checked = checkedLabel(typed);
    if (!checked.ok) context.addIssue(t(`scaleLabels.faults.${checked.fault}`, { plu: '' }));
    return checked.ok ? checked.code : z.NEVER;
  });
  const shared = { label, plu: typedNumber(0, fields.qtyOrZero).transform(String) };
  const said = z.discriminatedUnion('value', [
    z.object({ ...shared, value: z.literal('weight'), figure: typedQty('kg') }),
    z.object({ ...shared, value: z.literal('price'), figure: typedNumber(formats.decimals, fields.positiveMoney) }),
  ]);
  return useSavingForm<TypedLabel, ScaleLabelLayout>({
    schema: said.transform(({ label: code, ...printed }, context) => {
      const layout = layoutThatReads(code, printed, formats.decimals);
      if (!layout) context.addIssue({ code: 'custom', path: ['figure'], message: t('scaleLabels.notInLabel') });
      return layout ?? z.NEVER;
    }),
    defaults: { label: '', plu: '', figure: '', value: 'weight' },
    save: (layout) => saveLayout(settings, layout.prefix, layout),
    onSaved,
  });
}
