import { getLocales } from 'expo-localization';
import { startTranslations, type Language } from '@/locales';
import { restartApp, setLayoutDirection } from '../device/layoutDirection';
import { secureStorage } from '../device/secureStorage';
import { draftsSaved } from './drafts';

const KEY = 'language';

export function startLanguage(): void {
  const language = (secureStorage.get(KEY) ?? getLocales()[0].languageCode) === 'ar' ? 'ar' : 'en';
  setLayoutDirection(language);
  startTranslations(language);
}

export async function switchLanguage(language: Language): Promise<void> {
  secureStorage.set(KEY, language);
  setLayoutDirection(language);
  await draftsSaved();
  await restartApp();
}
