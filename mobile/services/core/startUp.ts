// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six forms.
import 'intl-pluralrules';
import { prepareOfflineStart } from '../device/offlineStart';
import { startLanguage } from './language';

startLanguage();
prepareOfflineStart();
