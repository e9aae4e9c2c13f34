import type { Shift } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { isolate } from '@/utils/format';
import { useRows, useTable } from '../core/useBooks';
import { usePersonName, useShop } from '../core/useShop';

/** Names the open shifts that a change would affect, one on a line. It is empty if there are none. */
export function useOpenShiftWords(isAffected: (shift: Shift) => boolean): string {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const branches = useTable('branches');
  return useRows('shifts')
    .filter((shift) => shift.status === 'open' && isAffected(shift))
    .map(({ cashierId, branchId, openedAt }) =>
      t('team.openShift', {
        person: isolate(personName(cashierId)),
        branch: isolate(branches.rows.get(branchId)?.name ?? ''),
        time: formats.dateTime(openedAt),
      }),
    )
    .join('\n');
}
