import type { ReactElement } from 'react';
import { PartyList } from '@/components/parties/PartyList';

export default function Customers(): ReactElement {
  return <PartyList kind="customer" />;
}
