import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ClosingCard } from '@/components/reports/ClosingCard';
import { ExportStatus } from '@/components/reports/ExportStatus';
import { ScopePickers } from '@/components/reports/ScopePickers';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useBooks } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';
import { useExport } from '@/hooks/reports/useExport';
import { useReportScope } from '@/hooks/reports/useReportScope';
import type { ExportKind } from '@/services/entities/reports';
import { rangeText } from '@/utils/reportWording';

export default function MonthEnd(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const chosen = useReportScope('lastMonth');
  const exporting = useExport(chosen.scope);
  const unsent = useBooks((books) => (books?.pendingCount ?? 0) > 0);
  const offer = (kind: ExportKind): ReactElement => (
    <>
      <ActionButton
        kind={kind === 'workbook' ? 'primary' : 'secondary'}
        icon="share-variant"
        label={t(`monthEnd.${kind}.share`)}
        busy={exporting.making === kind}
        onPress={() => exporting.share(kind)}
      />
      <AppText size="small" tone="neutral">
        {t(`monthEnd.${kind}.holds`)}
      </AppText>
    </>
  );
  return (
    <Screen title={t('monthEnd.title')}>
      <ScopePickers {...chosen} />
      <Notice tone="info" message={unsent && t('reports.unsent')} />
      <Section card title={t('monthEnd.forAccountant')}>
        <AppText bold>{rangeText(chosen.scope, formats)}</AppText>
        <ExportStatus exporting={exporting} period={chosen.period} />
        {offer('workbook')}
        {offer('journal')}
      </Section>
      <ClosingCard periodEnd={chosen.scope.to} />
    </Screen>
  );
}
