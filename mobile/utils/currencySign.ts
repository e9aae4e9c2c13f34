import { currentLanguage } from '@/locales';

const IN_ARABIC: Record<string, string | undefined> = {
  ...{ SAR: 'ر.س', AED: 'د.إ', QAR: 'ر.ق', KWD: 'د.ك', BHD: 'د.ب', OMR: 'ر.ع', YER: 'ر.ي' },
  ...{ JOD: 'د.أ', IQD: 'د.ع', LBP: 'ل.ل', SYP: 'ل.س', EGP: 'ج.م', SDG: 'ج.س' },
  ...{ LYD: 'د.ل', TND: 'د.ت', DZD: 'د.ج', MAD: 'د.م', MRU: 'أ.م' },
};

/** The currency's Arabic symbol in Arabic, where it has one, and otherwise its code. */
export function currencySign(code: string): string {
  return (currentLanguage() === 'ar' && IN_ARABIC[code]) || code;
}
