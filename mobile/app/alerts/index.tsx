import type { Alert } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import { ConfirmationsRow } from '@/components/alerts/ConfirmationsRow';
import { ResolveAlertDialog } from '@/components/alerts/ResolveAlertDialog';
import { ActionButton } from '@/components/buttons/ActionButton';
import { byId, CardList } from '@/components/data/CardList';
import { BranchFilter } from '@/components/filters/ChoiceFilter';
import { FilterLine } from '@/components/filters/FilterLine';
import { Screen } from '@/components/layout/Screen';
import { SideBySide } from '@/components/layout/SideBySide';
import { Chips } from '@/components/ui/Chips';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import type { Action } from '@/utils/screenParts';

const STATUSES = ['open', 'reviewed', 'dismissed'] as const;

export default function AlertList(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Alert['status']>('open');
  const [branchId, setBranchId] = useState<string>();
  const [resolving, setResolving] = useState<Alert[] | null>(null);
  /** The cards that are ticked, while several are being chosen. */
  const [ticked, setTicked] = useState<string[] | null>(null);
  const groups = useAlerts(status, branchId);
  const open = Array.isArray(groups) ? groups : [];
  const choosing = ticked !== null && open.length > 0;
  const chosen = open.filter(({ id }) => ticked?.includes(id));
  const toggle = (id: string): void =>
    setTicked((ids) => (ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id]));

  const footer = (
    <SideBySide>
      <ActionButton grow={1} kind="quiet" label={t('alerts.chooseAll')} onPress={() => setTicked(open.map(byId))} />
      <ActionButton
        grow={1}
        label={t('alerts.resolveChosen', { cards: chosen.length })}
        disabled={chosen.length === 0}
        onPress={() => setResolving(chosen.flatMap(({ alerts }) => alerts))}
      />
    </SideBySide>
  );
  const choose: Required<Action> = choosing
    ? { icon: 'close', label: t('common.cancel'), onPress: () => setTicked(null) }
    : { icon: 'checkbox-multiple-marked-outline', label: t('alerts.chooseSeveral'), onPress: () => setTicked([]) };

  return (
    <Screen
      fixed
      title={t('menu.alerts')}
      actions={choosing || open.length > 1 ? [choose] : []}
      footer={choosing && footer}
    >
      <CardList
        items={groups}
        keyOf={byId}
        header={
          <>
            <ConfirmationsRow />
            <FilterLine>
              <Chips
                choices={STATUSES.map((value) => ({ value, label: t(`alerts.status.${value}`) }))}
                selected={status}
                onPress={setStatus}
              />
              <BranchFilter value={branchId} onChange={setBranchId} />
            </FilterLine>
          </>
        }
        renderCard={(group) => (
          <AlertCard
            group={group}
            onResolve={() => setResolving(group.alerts)}
            tick={choosing ? { on: chosen.includes(group), onPress: () => toggle(group.id) } : undefined}
          />
        )}
        empty={{ icon: 'bell-check-outline', message: t(status === 'open' ? 'alerts.empty' : 'alerts.nonePast') }}
      />
      {resolving && (
        <ResolveAlertDialog alerts={resolving} onResolved={() => setTicked(null)} onClose={() => setResolving(null)} />
      )}
    </Screen>
  );
}
