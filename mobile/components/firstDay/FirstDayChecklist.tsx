import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows, useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import type { Action } from '@/utils/screenParts';
import { MenuRow } from '../buttons/MenuRow';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { importAction, starterCutsAction } from './firstDayActions';

function Steps(): ReactElement {
  const { t } = useTranslation();
  const hasProducts = useProducts().length > 0;
  const hasStock = useRows('stockLevels').some(({ qty }) => qty > 0);
  const [suppliers, customers] = [useTable('suppliers'), useTable('customers')];

  const steps: [Required<Action>, done: boolean][] = [
    [{ ...starterCutsAction(), label: t('checklist.cuts') }, hasProducts],
    [
      { icon: 'fridge-outline', label: t('checklist.stock'), onPress: () => router.navigate('/inventory/opening') },
      hasStock,
    ],
    [importAction('suppliers'), suppliers.rows.size > 0],
    [importAction('customers'), customers.rows.size > 0],
  ];
  if (!hasProducts) steps.splice(1, 1, [importAction('products'), false]);

  return (
    <Section card title={t('checklist.title')}>
      {steps.map(([step, done]) => (
        <MenuRow
          key={step.label}
          {...step}
          icon={done ? 'check-circle' : step.icon}
          pill={done ? { label: t('common.done'), tone: 'success' } : undefined}
        />
      ))}
      <AppText size="caption" tone="neutral">
        {t('checklist.hint')}
      </AppText>
    </Section>
  );
}

/** What a new shop has left to do. It goes away with the first sale. */
export function FirstDayChecklist(): ReactElement | null {
  const { can } = useShop();
  const hasSold = useRows('stockLevels').some(({ timesSold }) => timesSold > 0);
  const { rows: sales } = useTable('sales');
  return can('manageBusiness') && !hasSold && sales.size === 0 ? <Steps /> : null;
}
