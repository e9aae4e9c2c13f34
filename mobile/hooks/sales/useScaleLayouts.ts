import { scaleLabelLayoutSchema, westernDigits, type ScaleLabelLayout, type Settings } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import type { SaveResult } from '@/services/sync/syncEngine';
import { typedNumber } from '@/utils/formFields';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type TypedLayout = { prefix: string; itemDigits: string; skipDigits: string; value: ScaleLabelLayout['value'] };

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
      })
      .refine(
        (layout) => !rules.prefix.safeParse(layout.prefix).success || scaleLabelLayoutSchema.safeParse(layout).success,
        {
          path: ['itemDigits'],
          message: t('scaleLabels.noRoom'),
        },
      ),
    defaults: { prefix: '', itemDigits: '5', skipDigits: '0', value: 'weight' },
    save: (layout) => saveLayout(settings, layout.prefix, layout),
    onSaved,
  });
}
