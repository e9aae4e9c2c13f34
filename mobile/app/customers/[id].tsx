import type { ReactElement } from 'react';
import { PartyAccount } from '@/components/parties/PartyAccount';
import { PartyRoute } from '@/components/parties/PartyRoute';

export default function CustomerPage(): ReactElement {
  return <PartyRoute kind="customer" screen={PartyAccount} />;
}
