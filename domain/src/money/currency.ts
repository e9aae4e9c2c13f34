import currencyCodes from 'currency-codes';
import { isOneOf } from '../sync/localCopy';

export function isCurrency(code: string): boolean {
  return currencyCodes.code(code) !== undefined;
}

/** From ISO 4217. `Intl` disagrees with it for some currencies, such as IQD and LBP. */
export function currencyDecimals(code: string): number {
  return currencyCodes.code(code)?.digits ?? 2;
}

/** Where the app is most likely used, by region. These come first in the list, and have translated names. */
const CURRENCY_OF_REGION = {
  SA: 'SAR',
  AE: 'AED',
  EG: 'EGP',
  KW: 'KWD',
  QA: 'QAR',
  BH: 'BHD',
  OM: 'OMR',
  JO: 'JOD',
  IQ: 'IQD',
  YE: 'YER',
  LB: 'LBP',
  SY: 'SYP',
  PS: 'ILS',
  SD: 'SDG',
  LY: 'LYD',
  TN: 'TND',
  DZ: 'DZD',
  MA: 'MAD',
  TR: 'TRY',
  EU: 'EUR',
  GB: 'GBP',
  US: 'USD',
} as const;

export const USUAL_CURRENCIES = Object.values(CURRENCY_OF_REGION);

/** A phone says its region's currency, and a browser only its region. */
export function currencyOfLocale({
  currencyCode,
  regionCode,
}: {
  currencyCode: string | null;
  regionCode: string | null;
}): string | undefined {
  const code = currencyCode ?? (CURRENCY_OF_REGION as Record<string, string | undefined>)[regionCode ?? ''];
  return code && isCurrency(code) ? code : undefined;
}

/** The rest of ISO 4217, with its English names. Gold, test codes and the like belong to no country. */
export function otherCurrencies(): { code: string; name: string }[] {
  return currencyCodes.data
    .filter(
      ({ code, countries }) => !isOneOf(USUAL_CURRENCIES, code) && !countries.some((country) => /^zz/i.test(country)),
    )
    .map(({ code, currency }) => ({ code, name: currency }));
}
