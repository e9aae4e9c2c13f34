import type { ReactElement } from 'react';
import { currentLanguage, LANGUAGES, type Language } from '@/locales';
import { chooseLanguage } from '@/services/core/session';
import { Chips } from '../ui/Chips';

/** Each in its own words, so that it can be found from the other. */
const NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export function LanguageChips(): ReactElement {
  return (
    <Chips
      choices={LANGUAGES.map((value) => ({ value, label: NAMES[value] }))}
      selected={currentLanguage()}
      onPress={(language) => void chooseLanguage(language)}
    />
  );
}
