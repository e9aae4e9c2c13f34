import type { Shift } from '@butcher/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterKey } from '@/hooks/core/useAfterKey';
import { useLikelyCauses } from '@/hooks/shifts/useLikelyCauses';
import { MenuRow } from '../buttons/MenuRow';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

interface LikelyCausesProps {
  shift: Shift;
  varianceMinor: number;
}

const Causes = memo(function Causes({ shift, varianceMinor }: LikelyCausesProps): ReactElement | null {
  const { t } = useTranslation();
  const causes = useLikelyCauses(shift, varianceMinor);
  if (varianceMinor === 0) return null;
  return (
    <Section title={t('closing.causes')}>
      {causes.map((cause, index) => (
        <MenuRow key={index} {...cause} />
      ))}
      <AppText size="small" tone="neutral">
        {t(varianceMinor < 0 ? 'closing.check.short' : 'closing.check.over')}
      </AppText>
    </Section>
  );
});

/** Each key of the count changes the variance, so the shift's sales are searched after the key is drawn. */
export function LikelyCauses({ shift, varianceMinor }: LikelyCausesProps): ReactElement {
  return <Causes shift={shift} varianceMinor={useAfterKey(varianceMinor)} />;
}
