// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six forms.
import 'intl-pluralrules';
import { prepareOfflineStart } from '../device/offlineStart';
import { startLanguage } from './language';
import { resumeSession } from './session';

startLanguage();
prepareOfflineStart();
// The books are read from the disk while the first screen is being set up.
void resumeSession();
