import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { restartApp } from '@/services/device/layoutDirection';

/** A browser that lost its connection before it had stored the whole app. */
function NotLoaded(): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: restartApp };
  return (
    <Screen title={t('menu.reports')}>
      <EmptyState icon="cloud-off-outline" message={t('failures.NO_CONNECTION')} action={retry} />
    </Screen>
  );
}

const ReportScreen = lazy(() => import('@/components/reports/ReportScreen').catch(() => ({ default: NotLoaded })));

export default function Reports(): ReactElement {
  const { t } = useTranslation();
  return (
    <Suspense
      fallback={
        <Screen title={t('menu.reports')}>
          <Spinner />
        </Screen>
      }
    >
      <ReportScreen />
    </Suspense>
  );
}
