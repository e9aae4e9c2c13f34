import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { Language } from '@/locales';

/** A phone reads the direction only as the app starts, so a change takes `restartApp`. */
export function setLayoutDirection(language: Language): void {
  I18nManager.allowRTL(language === 'ar');
  I18nManager.forceRTL(language === 'ar');
}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
