import { compareText, hasLapsed, type Confirmation } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows, useTable } from '../core/useBooks';
import { newestFirst } from '../core/useHistory';
import { useToday } from '../core/useShop';

export interface Confirmations {
  /** Oldest first, as a bank lists them. */
  waiting: Confirmation[];
  answered: Confirmation[];
}

/** What the owner is asked to vouch for. A new customer is listed only while they owe something. */
export function useConfirmations(): Confirmations {
  const rows = useRows('confirmations');
  const customers = useTable('customers');
  const today = useToday();
  return useMemo(() => {
    const matters = ({ kind, refId }: Confirmation): boolean => {
      const customer = kind === 'newCustomer' && customers.rows.get(refId);
      return customer === false || (!!customer && customer.balanceMinor > 0 && customer.creditLimitMinor === null);
    };
    const current = rows.filter((row) => row.status !== 'withdrawn' && !hasLapsed(row, today)).sort(newestFirst);
    return {
      waiting: current.filter((row) => row.status === 'open' && matters(row)).reverse(),
      answered: current
        .filter(({ status }) => status !== 'open')
        .sort((a, b) => compareText(b.answeredAt ?? '', a.answeredAt ?? '')),
    };
  }, [rows, customers, today]);
}
