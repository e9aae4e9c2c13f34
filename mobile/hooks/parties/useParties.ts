import { compareText, type Customer, type CustomerEntry, type Party, type SupplierEntry } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows } from '../core/useBooks';
import { useHistory, type PagedRows } from '../core/useHistory';
import type { PartyKind } from './usePartyForm';

export type PartyEntry = SupplierEntry | CustomerEntry;

export const partyIdOf = (entry: PartyEntry): string => ('supplierId' in entry ? entry.supplierId : entry.customerId);

const isDone = ({ archived, balanceMinor }: Party): boolean => archived && balanceMinor === 0;

export type PartyOrder = 'amount' | 'oldest';

/** Sorts after every day. */
const NOT_OWING = '~';
const sinceOf = (party: Party | Customer): string => ('owingSince' in party && party.owingSince) || NOT_OWING;

/** The largest or the oldest debts first, then by name. Those who are archived and owe nothing come last. */
export function useParties(kind: PartyKind, order: PartyOrder): (Party | Customer)[] {
  const parties = useRows(`${kind}s`);
  return useMemo(() => {
    const byAge = (a: Party, b: Party): number =>
      order === 'oldest' ? Number(sinceOf(a) > sinceOf(b)) - Number(sinceOf(a) < sinceOf(b)) : 0;
    return [...parties].sort(
      (a, b) =>
        Number(isDone(a)) - Number(isDone(b)) ||
        byAge(a, b) ||
        b.balanceMinor - a.balanceMinor ||
        compareText(a.name, b.name),
    );
  }, [parties, order]);
}

export function usePartyEntries(kind: PartyKind, partyId: string): PagedRows<PartyEntry> {
  const recent = useRows(`${kind}Entries`);
  const local = useMemo(() => recent.filter((entry) => partyIdOf(entry) === partyId), [recent, partyId]);
  return useHistory<PartyEntry>(`/${kind}s/${partyId}/entries`, {}, local);
}
