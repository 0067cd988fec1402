import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet, SheetMessage } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} onPress={onConfirm} />
          <Button label={cancelLabel} kind="outline" onPress={onCancel} />
        </>
      }
    >
      <SheetMessage>{message}</SheetMessage>
    </Sheet>
  );
}
