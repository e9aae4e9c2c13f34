import { compareText, type Party } from '@butcher/domain';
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

/** By name. An archived one is among them only if `isListed` says so, as when it is already chosen. */
export function usePartyChoices(kind: PartyKind, isListed?: (party: Party) => boolean): PartyChoice[] {
  return useRows(`${kind}s`)
    .filter((party) => !party.archived || isListed?.(party))
    .map((party) => ({
      value: party.id,
      label: party.name,
      note: party.phone ? leftToRight(party.phone) : undefined,
      party,
    }))
    .sort((a, b) => compareText(a.label, b.label));
}
