import type { ReactElement } from 'react';
import { t } from '@/locales';
import type { Action } from '../buttons/ActionButton';
import { MenuRow } from '../buttons/MenuRow';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

export function LikelyCauses({ causes, short }: { causes: Required<Action>[]; short: boolean }): ReactElement {
  return (
    <Section title={t('closing.causes')}>
      {causes.map((cause, index) => (
        <MenuRow key={index} {...cause} />
      ))}
      <AppText size="small" tone="neutral">
        {t(short ? 'closing.check.short' : 'closing.check.over')}
      </AppText>
    </Section>
  );
}
