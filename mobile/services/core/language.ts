import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { currentLanguage, i18n, startTranslations, type Language } from '@/locales';
import { restartApp, setLayoutDirection } from '../device/layoutDirection';
import { secureStorage } from '../device/secureStorage';
import { draftsSaved } from './drafts';

const KEY = 'language';
const RESTARTED_KEY = 'restartedFor';

/**
 * A phone fixes its direction before any of our code runs, so a first start may face the wrong way.
 * The note keeps a phone that will not turn from restarting for ever.
 */
function restartIfMisdirected(language: Language): void {
  const restartedFor = secureStorage.get(RESTARTED_KEY);
  if (I18nManager.isRTL === (language === 'ar')) {
    if (restartedFor) void secureStorage.remove(RESTARTED_KEY);
  } else if (restartedFor !== language) {
    secureStorage.set(RESTARTED_KEY, language);
    void restartApp();
  }
}

export function startLanguage(): void {
  const chosen = secureStorage.get(KEY);
  const language = (chosen ?? getLocales()[0].languageCode) === 'ar' ? 'ar' : 'en';
  // Asking the device is slow, so it is asked once.
  if (!chosen) secureStorage.set(KEY, language);
  setLayoutDirection(language);
  startTranslations(language);
  restartIfMisdirected(language);
}

/** A browser turns at once. A phone must restart to face the other way, and calls `beforeRestart` first. */
export async function speak(language: Language, beforeRestart?: () => void): Promise<void> {
  if (language === currentLanguage()) return;
  secureStorage.set(KEY, language);
  setLayoutDirection(language);
  await i18n.changeLanguage(language);
  if (I18nManager.isRTL === (language === 'ar')) return;
  await draftsSaved();
  beforeRestart?.();
  await restartApp();
}
