import { t } from '../../mobile/locales';
import { currencySign } from '../../mobile/utils/currencySign';

export const kg = (amount: string): string => t('units.weight', { amount });
export const money = (amount: string): string => t('units.money', { amount, currency: currencySign('SAR') });
