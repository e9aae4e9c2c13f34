import { isCounted, settledVariance, sumBy, type Shift } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { signed } from '@/utils/format';
import type { Total } from '@/utils/screenParts';
import { varianceVerdict } from '@/utils/shiftWording';
import { onceKnown } from '@/utils/unknownFigure';
import { useRows } from '../core/useBooks';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';
import { useAllRecords } from '../core/useRecords';
import { useShop } from '../core/useShop';

type ShiftFilters = DayRange & { branchId?: string; cashierId?: string };

/** Until the user starts `filtering`, the filters are this month's days. */
export function useShiftList(filters: ShiftFilters, filtering: boolean): { shifts: PagedRows<Shift>; totals: Total[] } {
  const { t } = useTranslation();
  const { formats } = useShop();
  const matching = useAllRecords('shifts', filters);
  // A forgotten shift must not drop out of sight when the month turns.
  const forgotten = useRows('shifts').filter((shift) => !filtering && !isCounted(shift) && shift.day < filters.from);
  const rows = [...forgotten, ...matching.rows];
  const varianceMinor = sumBy(rows, settledVariance);
  return {
    shifts: { ...matching, rows },
    totals: onceKnown(matching, [
      { label: t(filtering ? 'menu.shifts' : 'periods.thisMonth'), value: String(matching.rows.length) },
      { label: t('shifts.toCount'), value: String(rows.filter((shift) => !isCounted(shift)).length) },
      {
        label: t('shifts.variance'),
        value: signed(varianceMinor, formats.amount),
        tone: varianceVerdict(varianceMinor, formats).tone,
      },
    ]),
  };
}
