import type { ReactElement } from 'react';
import { NewPartyForm } from '@/components/parties/PartyForm';

export default function NewCustomer(): ReactElement {
  return <NewPartyForm kind="customer" />;
}
