import type { DayRange } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRows } from '@/hooks/core/useBooks';
import { PRESETS, type Preset } from '@/hooks/core/usePeriod';
import type { ChosenScope } from '@/hooks/reports/useReportScope';
import { ActionButton } from '../buttons/ActionButton';
import { PeriodPicker, presetName } from '../dashboard/PeriodPicker';
import { Popup } from '../dialogs/Popup';
import { PickerButton } from '../form/PickerButton';
import { SideBySide } from '../layout/SideBySide';
import { BranchChips } from './BranchChips';

/** One line that says which days and branch are shown, and opens the choices. */
export function ScopePickers({ scope, period, chooseBranch }: ChosenScope): ReactElement {
  const { t } = useTranslation();
  const branches = useRows('branches');
  const [picking, setPicking] = useState<'period' | 'branch' | null>(null);
  const close = (): void => setPicking(null);
  const done = <ActionButton label={t('common.done')} disabled={!!period.error} onPress={close} />;

  function choosePeriod(choice: Preset | DayRange): void {
    period.choose(choice);
    if (typeof choice === 'string') close();
  }
  function leavePeriod(): void {
    if (period.error) period.choose(period.range);
    close();
  }

  return (
    <>
      <SideBySide>
        <View style={styles.picker}>
          <PickerButton
            label={t('reports.period')}
            chosen={period.preset ? presetName(period.preset) : t('reports.chosenDays')}
            icon="calendar"
            numberOfLines={1}
            onPress={() => setPicking('period')}
          />
        </View>
        {branches.length > 1 && (
          <View style={styles.picker}>
            <PickerButton
              label={t('common.branch')}
              chosen={branches.find(({ id }) => id === scope.branchId)?.name ?? t('common.allBranches')}
              icon="chevron-down"
              numberOfLines={1}
              onPress={() => setPicking('branch')}
            />
          </View>
        )}
      </SideBySide>
      {picking === 'period' && (
        <Popup title={t('reports.period')} onClose={leavePeriod} footer={done}>
          <PeriodPicker period={{ ...period, choose: choosePeriod }} presets={PRESETS} />
        </Popup>
      )}
      {picking === 'branch' && (
        <Popup title={t('common.branch')} onClose={close} footer={done}>
          <BranchChips
            branchId={scope.branchId}
            onChange={(branchId) => {
              chooseBranch(branchId);
              close();
            }}
          />
        </Popup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
