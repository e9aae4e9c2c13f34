import { compareText, type Party } from '@butcher/domain';
import { useMemo } from 'react';
import { leftToRight } from '@/utils/format';
import { useRows } from '../core/useBooks';
import type { PartyKind } from './usePartyForm';

export interface PartyChoice {
  value: string;
  label: string;
  /** The phone number, which tells two of one name apart. */
  note?: string;
  party: Party;
}

/** By name. An archived one is among them only if it is the one with `keptId`, or that is `all`. */
export function usePartyChoices(kind: PartyKind, keptId?: string | null): PartyChoice[] {
  const parties: Party[] = useRows(`${kind}s`);
  return useMemo(
    () =>
      parties
        .filter(({ id, archived }) => !archived || id === keptId || keptId === 'all')
        .map((party) => ({
          value: party.id,
          label: party.name,
          note: party.phone ? leftToRight(party.phone) : undefined,
          party,
        }))
        .sort((a, b) => compareText(a.label, b.label)),
    [parties, keptId],
  );
}
