import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/firstDay/ImportScreen';

export default function ImportProducts(): ReactElement {
  return <ImportScreen kind="products" />;
}
