import type { ReactElement } from 'react';
import { PartyForm } from '@/components/parties/PartyForm';
import { PartyRoute } from '@/components/parties/PartyRoute';

export default function EditSupplier(): ReactElement {
  return <PartyRoute kind="supplier" screen={PartyForm} />;
}
