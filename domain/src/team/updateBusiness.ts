import { fields } from '../books/fields';
import { businessSetupSchema } from '../books/openingBooks';
import { defineRule } from '../books/rule';
import { clockOf, clockUntilTomorrow } from '../time/shopClock';

/** More would only weigh down every phone's copy. */
const AMENDMENTS_KEPT = 20;

export const updateBusiness = defineRule({
  schema: businessSetupSchema.pick({ name: true, timeZone: true }).partial().extend({ reason: fields.reason }),
  needs: 'manageBusiness',
  connectedOnly: true,
  apply(draft, { reason, ...changes }) {
    const { business: before, settings } = draft;
    const { createdBy, createdAt } = draft.stamp;
    const business = { ...before, name: changes.name ?? before.name, timeZone: changes.timeZone ?? before.timeZone };
    const amendments = (['name', 'timeZone'] as const)
      .filter((field) => business[field] !== before[field])
      .map((field) => ({ field, from: before[field], to: business[field], reason, createdBy, createdAt }));
    draft.put('business', { ...business, amendments: [...before.amendments, ...amendments].slice(-AMENDMENTS_KEPT) });
    if (business.timeZone === before.timeZone) return;
    const earlierClock = clockUntilTomorrow(draft.clock, clockOf(business, settings), createdAt);
    draft.put('settings', { ...settings, earlierClock });
  },
});
