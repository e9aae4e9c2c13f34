import type { ReactElement } from 'react';
import { PartyForm } from '@/components/parties/PartyForm';

export default function NewSupplier(): ReactElement {
  return <PartyForm kind="supplier" />;
}
