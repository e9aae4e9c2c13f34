import type { ReactElement } from 'react';
import { PartyForm } from '@/components/parties/PartyForm';

export default function NewCustomer(): ReactElement {
  return <PartyForm kind="customer" />;
}
