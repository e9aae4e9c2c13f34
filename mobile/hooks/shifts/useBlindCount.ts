import { isCounted, type Shift } from '@butcher/domain';
import { useShop } from '../core/useShop';

/** Tells whether a shift's expected cash and running totals are hidden from this user. */
export function useBlindCount(): (shift: Shift | undefined) => boolean {
  const { can, settings } = useShop();
  return (shift) => settings.blindCount && !can('review') && shift !== undefined && !isCounted(shift);
}
