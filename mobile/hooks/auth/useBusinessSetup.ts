import { businessSetupSchema, currencyOfLocale, fields, isCurrency, type BusinessSetup } from '@butcher/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { setUpBusiness } from '@/services/core/session';
import { useSessionStore } from '@/stores/sessionStore';
import { blankOr, typedTimeZone } from '@/utils/formFields';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';

/** `hasNews` finds an invitation that the person has not seen, and then nothing is founded. */
export function useBusinessSetup(
  hasNews: () => Promise<boolean>,
  onExisting: () => void,
): SavingForm<Required<BusinessSetup>> {
  const { t } = useTranslation();
  const session = useSessionStore((state) => state.session);
  return useSavingForm({
    schema: businessSetupSchema.extend({
      currency: z.string().refine(isCurrency),
      timeZone: typedTimeZone(),
      ownerName: blankOr(fields.name).transform((name) => name ?? undefined),
    }),
    defaults: {
      name: '',
      ownerName: '',
      branchName: t('checklist.firstBranch'),
      currency: currencyOfLocale(getLocales()[0]) ?? '',
      timeZone: getCalendars()[0].timeZone ?? '',
    },
    save: async (setup) => {
      if (await hasNews()) return;
      if (session && (await setUpBusiness(session, setup)) === 'existing') onExisting();
    },
  });
}
