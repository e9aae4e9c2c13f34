import { businessSetupSchema, isCurrency, isTimeZone, type BusinessSetup } from '@butcher/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';
import { t } from '@/locales';
import { failureOf } from '@/services/core/http';
import { setUpBusiness } from '@/services/core/session';
import { RequestFailure } from '@/services/sync/surroundings';
import { useSessionStore } from '@/stores/sessionStore';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';

/** After a lost answer the business exists, but this sign-in does not know it. "Already saved" would lead nowhere. */
function explainRepeat(error: unknown): never {
  throw failureOf(error).code === 'ALREADY_EXISTS' ? new RequestFailure('ALREADY_SET_UP') : error;
}

export function useBusinessSetup(): SavingForm<BusinessSetup> {
  const session = useSessionStore((state) => state.session);
  return useSavingForm({
    schema: businessSetupSchema.extend({
      currency: z.string().trim().toUpperCase().refine(isCurrency, t('auth.currencyInvalid')),
      timeZone: z.string().trim().refine(isTimeZone, t('auth.timeZoneInvalid')),
    }),
    defaults: {
      name: '',
      branchName: '',
      currency: getLocales()[0].currencyCode ?? '',
      timeZone: getCalendars()[0].timeZone ?? '',
    },
    save: async (setup) => (session ? setUpBusiness(session, setup).catch(explainRepeat) : undefined),
  });
}
