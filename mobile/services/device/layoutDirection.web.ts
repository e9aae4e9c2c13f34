import { I18nManager } from 'react-native';
import type { Language } from '@/locales';

/** react-native-web's I18nManager does nothing, yet Paper and the navigator read it. */
export function setLayoutDirection(language: Language): void {
  const isRTL = language === 'ar';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  Object.assign(document.documentElement, { lang: language, dir: isRTL ? 'rtl' : 'ltr' });
}

export async function restartApp(): Promise<void> {
  location.reload();
}
