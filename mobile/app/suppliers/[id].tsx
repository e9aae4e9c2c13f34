import type { ReactElement } from 'react';
import { PartyAccount } from '@/components/parties/PartyAccount';
import { PartyRoute } from '@/components/parties/PartyRoute';

export default function SupplierPage(): ReactElement {
  return <PartyRoute kind="supplier" screen={PartyAccount} />;
}
