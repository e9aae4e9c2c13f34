import type { ReactElement } from 'react';
import { importAction } from '@/components/firstDay/firstDayActions';
import { PartyList } from '@/components/parties/PartyList';
import { useShop } from '@/hooks/core/useShop';

export default function Customers(): ReactElement {
  const { can } = useShop();
  return <PartyList kind="customer" actions={can('manageBusiness') ? [importAction('customers')] : []} />;
}
