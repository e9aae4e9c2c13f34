import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/firstDay/ImportScreen';

export default function ImportSuppliers(): ReactElement {
  return <ImportScreen kind="suppliers" />;
}
