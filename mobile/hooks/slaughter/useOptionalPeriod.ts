import { useState } from 'react';
import { usePeriod, type DayRange, type Period } from '../core/usePeriod';

export interface OptionalPeriod {
  /** Empty while any date will do. */
  range: Partial<DayRange>;
  dated: boolean;
  setDated(dated: boolean): void;
  period: Period;
}

/** Batches are few, so their lists start with all of them. */
export function useOptionalPeriod(): OptionalPeriod {
  const period = usePeriod('thisMonth');
  const [dated, setDated] = useState(false);
  return { range: dated ? period.range : {}, dated, setDated, period };
}
