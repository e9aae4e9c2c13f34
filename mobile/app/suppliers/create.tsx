import type { ReactElement } from 'react';
import { NewPartyForm } from '@/components/parties/PartyForm';

export default function NewSupplier(): ReactElement {
  return <NewPartyForm kind="supplier" />;
}
