// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six forms.
import 'intl-pluralrules';
import { loadAsync } from 'expo-font';
import { FONTS } from '@/styles/fonts';
import { prepareOfflineStart } from '../device/offlineStart';
import { startLanguage } from './language';
import { resumeSession } from './session';

startLanguage();
prepareOfflineStart();
// The books and the fonts are read while the router is being set up. The root layout deals with a missing font.
void resumeSession();
loadAsync(FONTS).catch(() => undefined);
