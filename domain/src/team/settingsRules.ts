import { z } from 'zod';
import { fields } from '../books/fields';
import { defineRule } from '../books/rule';
import { retiredOfSettings, retireTerms } from '../catalog/retiredTerms';
import { ANIMAL_TYPES, type Settings } from '../models';
import { currencyDecimals } from '../money/currency';
import { clockOf, clockUntilTomorrow } from '../time/shopClock';

export function defaultSettings(businessId: string, currency: string): Settings {
  return {
    id: businessId,
    maxDiscountPct: 5,
    cashVarianceMinor: 5 * 10 ** currencyDecimals(currency),
    minYieldPct: 55,
    maxVoidsPerShift: 3,
    wasteAlertPct: 5,
    minYieldPctByAnimal: {},
    minCutYieldPct: null,
    cashStepMinor: 1,
    dayStartHour: 0,
    earlierClock: null,
    blindCount: false,
    scaleLabels: [],
    shortageAlertPct: 5,
    vatPct: null,
    taxNumber: null,
    closedThroughDay: null,
  };
}

export const scaleLabelLayoutSchema = z
  .object({
    prefix: z.string().regex(/^\d{1,3}$/, 'A prefix has one to three digits'),
    itemDigits: z.int().min(1).max(10),
    skipDigits: z.int().min(0).max(10),
    value: z.enum(['weight', 'price']),
    decimals: z.int().min(0).max(3).optional(),
  })
  .refine(
    (layout) => layout.prefix.length + layout.itemDigits + layout.skipDigits < 12,
    'No digits are left for the value',
  );

export const settingsSchema = z.object({
  maxDiscountPct: fields.percent,
  cashVarianceMinor: fields.money,
  minYieldPct: fields.percent,
  maxVoidsPerShift: z.int().min(0).max(10_000),
  wasteAlertPct: fields.percent,
  minYieldPctByAnimal: z.partialRecord(z.enum(ANIMAL_TYPES), fields.percent),
  minCutYieldPct: fields.percent.nullable(),
  cashStepMinor: fields.positiveMoney,
  dayStartHour: z.int().min(0).max(23),
  blindCount: z.boolean(),
  scaleLabels: z.array(scaleLabelLayoutSchema).max(20),
  shortageAlertPct: fields.percent,
  vatPct: fields.percent.transform((pct) => pct || null).nullable(),
  taxNumber: fields.phone.transform((text) => text || null).nullable(),
});

export const updateSettings = defineRule({
  schema: settingsSchema.partial(),
  needs: 'manageBusiness',
  connectedOnly: true,
  apply(draft, changes) {
    const settings = { ...draft.settings, ...changes };
    retireTerms(draft, retiredOfSettings(draft.settings, settings), draft.circumstances.arrivedAt);
    if (settings.dayStartHour !== draft.settings.dayStartHour)
      settings.earlierClock = clockUntilTomorrow(draft.clock, clockOf(draft.business, settings), draft.stamp.createdAt);
    draft.put('settings', settings);
  },
});
