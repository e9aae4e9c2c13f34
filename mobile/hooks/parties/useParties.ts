import { compareText, type CustomerEntry, type Party, type SupplierEntry } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows } from '../core/useBooks';
import { useHistory, type PagedRows } from '../core/useHistory';
import type { PartyKind } from './usePartyForm';

export type PartyEntry = SupplierEntry | CustomerEntry;

const isDone = ({ archived, balanceMinor }: Party): boolean => archived && balanceMinor === 0;

/** The largest debts first, then by name. Those who are archived and owe nothing come last. */
export function useParties(kind: PartyKind): Party[] {
  const parties = useRows(`${kind}s`);
  return useMemo(
    () =>
      [...parties].sort(
        (a, b) =>
          Number(isDone(a)) - Number(isDone(b)) || b.balanceMinor - a.balanceMinor || compareText(a.name, b.name),
      ),
    [parties],
  );
}

export function usePartyEntries(kind: PartyKind, partyId: string): PagedRows<PartyEntry> {
  const recent = useRows(`${kind}Entries`);
  const local = useMemo(
    () => recent.filter((entry) => ('supplierId' in entry ? entry.supplierId : entry.customerId) === partyId),
    [recent, partyId],
  );
  return useHistory<PartyEntry>(`/${kind}s/${partyId}/entries`, {}, local);
}
