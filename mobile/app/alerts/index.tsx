import type { Alert } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import { ResolveAlertDialog } from '@/components/alerts/ResolveAlertDialog';
import { byId, CardList } from '@/components/data/CardList';
import { Screen } from '@/components/layout/Screen';
import { Chips } from '@/components/ui/Chips';
import { useAlerts } from '@/hooks/alerts/useAlerts';

const STATUSES = ['open', 'reviewed', 'dismissed'] as const;

export default function AlertList(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Alert['status']>('open');
  const [resolving, setResolving] = useState<Alert | null>(null);
  const alerts = useAlerts(status);
  return (
    <Screen fixed title={t('menu.alerts')}>
      <CardList
        items={alerts}
        keyOf={byId}
        header={
          <Chips
            choices={STATUSES.map((value) => ({ value, label: t(`alerts.status.${value}`) }))}
            selected={status}
            onPress={setStatus}
          />
        }
        renderCard={(alert) => <AlertCard alert={alert} onResolve={() => setResolving(alert)} />}
        empty={{ icon: 'bell-check-outline', message: t(status === 'open' ? 'alerts.empty' : 'alerts.nonePast') }}
      />
      {resolving && <ResolveAlertDialog alert={resolving} onClose={() => setResolving(null)} />}
    </Screen>
  );
}
