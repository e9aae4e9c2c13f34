import type { Party } from '@butcher/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useRow } from '@/hooks/core/useBooks';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { MissingRecord } from '../layout/MissingRecord';

interface PartyRouteProps {
  kind: PartyKind;
  screen: ComponentType<{ kind: PartyKind; party: Party }>;
}

/** Shows a screen for the supplier or customer that the address names. */
export function PartyRoute({ kind, screen: PartyScreen }: PartyRouteProps): ReactElement {
  const party = useRow(`${kind}s`, useLocalSearchParams<{ id: string }>().id);
  return party ? <PartyScreen kind={kind} party={party} /> : <MissingRecord />;
}
