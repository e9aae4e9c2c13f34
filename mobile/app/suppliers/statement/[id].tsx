import type { ReactElement } from 'react';
import { PartyRoute } from '@/components/parties/PartyRoute';
import { StatementScreen } from '@/components/parties/StatementScreen';

export default function SupplierStatement(): ReactElement {
  return <PartyRoute kind="supplier" screen={StatementScreen} />;
}
