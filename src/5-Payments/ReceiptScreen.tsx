import type { ReactElement } from 'react';

import type { RootScreenProps } from '../route-params';
import { ReceiptView } from './ReceiptView';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>): ReactElement {
  return <ReceiptView transaction={route.params.transaction} onDone={() => navigation.goBack()} />;
}
