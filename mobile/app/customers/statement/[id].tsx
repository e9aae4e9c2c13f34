import type { ReactElement } from 'react';
import { PartyRoute } from '@/components/parties/PartyRoute';
import { StatementScreen } from '@/components/parties/StatementScreen';

export default function CustomerStatement(): ReactElement {
  return <PartyRoute kind="customer" screen={StatementScreen} />;
}
