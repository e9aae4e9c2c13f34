import type { Shift } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShop } from '@/hooks/core/useShop';
import { useLikelyCauses } from '@/hooks/shifts/useLikelyCauses';
import { t } from '@/locales';
import { MenuRow } from '../buttons/MenuRow';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

export function LikelyCauses({ shift, varianceMinor }: { shift: Shift; varianceMinor: number }): ReactElement | null {
  const { formats } = useShop();
  const { matchingSales, rejectedCount, parkedCount } = useLikelyCauses(shift, varianceMinor);
  if (varianceMinor === 0) return null;
  const amount = formats.amount(Math.abs(varianceMinor));
  const side = varianceMinor < 0 ? 'short' : 'over';
  return (
    <Section title={t('closing.causes')}>
      {matchingSales.map(({ sale, rungAs }) => (
        <MenuRow
          key={sale.id + rungAs}
          icon="receipt-text-outline"
          label={`${t(`closing.rungAs.${rungAs}`, { amount, time: formats.time(sale.createdAt) })} ${t(
            `closing.ask.${rungAs === 'cash' || rungAs === 'voided' ? rungAs : side}`,
          )}`}
          onPress={() => router.push(`/sales/${sale.id}`)}
        />
      ))}
      {rejectedCount > 0 && (
        <MenuRow
          icon="cloud-alert-outline"
          label={t('closing.rejected')}
          pill={{ label: String(rejectedCount), tone: 'danger' }}
          onPress={() => router.push('/queue')}
        />
      )}
      {parkedCount > 0 && (
        <MenuRow
          icon="basket-outline"
          label={t('closing.parked')}
          pill={{ label: String(parkedCount), tone: 'warning' }}
          onPress={() => router.dismissTo('/sale')}
        />
      )}
      <AppText size="small" tone="neutral">
        {t(`closing.check.${side}`)}
      </AppText>
    </Section>
  );
}
