import type { ReportScope } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicture } from '@/hooks/reports/usePicture';
import { useReport } from '@/hooks/reports/useReport';
import { useReportScope } from '@/hooks/reports/useReportScope';
import { useReportWording } from '@/hooks/reports/useReportWording';
import type { Action } from '@/utils/screenParts';
import { ActionButton } from '../buttons/ActionButton';
import { MenuRow } from '../buttons/MenuRow';
import { Screen, Spinner } from '../layout/Screen';
import { Section } from '../layout/Section';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ReportSheet } from './ReportSheet';
import { ScopePickers } from './ScopePickers';
import { ShareReport } from './ShareReport';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const chosen = useReportScope('thisMonth');
  const { shown, stale, kept, unsent, error, reload } = useReport(chosen.scope);
  const report = useReportWording(shown);
  const picture = usePicture();
  const monthEnd: Required<Action> = {
    icon: 'calendar-check-outline',
    label: t('monthEnd.title'),
    onPress: () => router.navigate('/month-end'),
  };

  function showKept({ from, to, branchId }: ReportScope): void {
    chosen.period.choose({ from, to });
    chosen.chooseBranch(branchId);
  }

  return (
    <Screen
      title={t('menu.reports')}
      actions={[monthEnd]}
      footer={report && <ShareReport report={report} picture={picture} chosen={chosen} />}
    >
      <ScopePickers {...chosen} />
      {report && (
        <>
          <Notice tone="warning" message={stale && t('reports.stale', { time: report.madeAt })} />
          <Notice tone="info" message={unsent && t('reports.unsent')} />
          <ReportSheet report={report} ref={picture.view} onPosed={picture.onPosed} />
          <Section>
            <MenuRow
              icon="account-multiple-outline"
              label={t('cashiers.title')}
              onPress={() => router.navigate('/shifts/cashiers')}
            />
            <MenuRow icon="book-lock-outline" label={t('monthEnd.invitation')} onPress={monthEnd.onPress} />
          </Section>
        </>
      )}
      {!shown && !error && <Spinner />}
      {!shown && error && (
        <>
          <EmptyState
            icon="alert-circle-outline"
            message={error}
            action={{ label: t('common.retry'), onPress: reload }}
          />
          {kept && <ActionButton kind="secondary" label={t('reports.showKept')} onPress={() => showKept(kept)} />}
        </>
      )}
    </Screen>
  );
}
