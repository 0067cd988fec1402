import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Button } from '../Components/Button';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { PaymentsOfflineNotice } from '../Components/PaymentsOfflineNotice';
import { Sheet, SheetMessage } from '../Components/Sheet';
import { formatAmountAndPayer } from '../Formatting/payments';
import type { PaymentTerms } from '../Storage/unfinished-payments';
import { CHECK_FIELDS, type PaymentValues } from './payment-fields';

interface ManualPaymentSheetProps {
  terms: PaymentTerms;
  form: UseFormReturn<PaymentValues>;
  isOnline: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms that cash or a check is in hand, because the app cannot undo a transaction. */
export function ManualPaymentSheet({
  terms,
  form,
  isOnline,
  onConfirm,
  onCancel,
}: ManualPaymentSheetProps): ReactElement {
  const isCheck = terms.method === 'check';

  return (
    <Sheet
      title={isCheck ? 'Check received?' : 'Cash received?'}
      onClose={onCancel}
      footer={
        <>
          {!isOnline && <PaymentsOfflineNotice />}
          <Button
            label={isCheck ? 'Record check' : 'Record cash'}
            isDisabled={!isOnline}
            onPress={onConfirm}
          />
          <Button label="Cancel" kind="outline" onPress={onCancel} />
        </>
      }
    >
      <SheetMessage>{`This records ${formatAmountAndPayer(terms)}. It can't be undone in Lapel.`}</SheetMessage>
      {isCheck && <FieldForm form={form} fields={CHECK_FIELDS} autoFocus />}
    </Sheet>
  );
}
