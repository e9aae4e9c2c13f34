import type { ReactElement } from 'react';
import { PartyForm } from '@/components/parties/PartyForm';
import { PartyRoute } from '@/components/parties/PartyRoute';

export default function EditCustomer(): ReactElement {
  return <PartyRoute kind="customer" screen={PartyForm} />;
}
