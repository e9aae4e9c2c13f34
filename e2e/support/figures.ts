import { t } from '../../mobile/locales';

export const kg = (amount: string): string => t('units.weight', { amount });
export const money = (amount: string): string => t('units.money', { amount, currency: 'SAR' });
