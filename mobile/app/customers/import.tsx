import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/firstDay/ImportScreen';

export default function ImportCustomers(): ReactElement {
  return <ImportScreen kind="customers" />;
}
