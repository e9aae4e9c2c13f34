import { createInstance, type TFunction } from 'i18next';
import { ar } from './ar';
import { en } from './en';
import { initReactI18next } from 'react-i18next';

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

export function startTranslations(language: Language): void {
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ar: { translation: ar } },
    initAsync: false,
    react: { useSuspense: false },
    // React and `markup` escape text where it is shown.
    interpolation: { escapeValue: false },
  });
}

/** For plain functions. Components and hooks take theirs from `useTranslation`. */
export const t: TFunction = i18n.t;

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function hasText(key: string): boolean {
  return i18n.exists(key);
}

/** For a key made at run time, which `hasText` has vouched for. */
export function tKey(key: string, values: Record<string, string>): string {
  return i18n.t(key, { replace: values, defaultValue: key });
}
