import { sumBy } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { signed } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

const FIRST_DAYS = 5;

/** What entering, correcting or undoing this record did to the books. Nothing shows for one that was simply added. */
export function CorrectionEffect({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formats, can } = useShop();
  const correction = useRow('corrections', recordId);
  const [shown, setShown] = useState(FIRST_DAYS);
  if (!correction || !can('seeReports')) return null;
  if (correction.status === 'open') return <Notice tone="info" message={t('effect.waiting')} />;

  const { stockValueMinor, days, adjustmentsMinor } = correction;
  const change = (label: string, minor: number, bold = false): ReactElement => (
    <Fact
      key={label}
      label={label}
      value={signed(minor, formats.amount)}
      bold={bold}
      tone={minor < 0 ? 'danger' : undefined}
    />
  );
  return (
    <Section card title={t('effect.title')}>
      {change(t('inventory.value'), stockValueMinor, true)}
      {adjustmentsMinor !== 0 && change(t('effect.adjustments'), adjustmentsMinor, true)}
      {days.length === 0 ? (
        <AppText tone="neutral">{t('effect.noDays')}</AppText>
      ) : (
        change(
          t('reports.netProfit'),
          sumBy(days, (day) => day.netProfitMinor),
          true,
        )
      )}
      {days.slice(0, shown).map(({ day, netProfitMinor }) => change(formats.day(day), netProfitMinor))}
      {days.length > shown && (
        <ActionButton
          kind="secondary"
          label={t('reports.showMore', { left: days.length - shown })}
          onPress={() => setShown(days.length)}
        />
      )}
    </Section>
  );
}
