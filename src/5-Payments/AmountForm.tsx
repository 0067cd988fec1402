import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../Components/Button';
import { ContactCard } from '../Components/ContactCard';
import { ContactPicker } from '../Components/ContactPicker';
import { FieldForm } from '../Components/FieldForm/FieldForm';
import { PaymentsOfflineNotice } from '../Components/PaymentsOfflineNotice';
import { PersonCard } from '../Components/PersonCard';
import { Screen } from '../Components/Screen';
import { ScrollBody } from '../Components/ScrollBody';
import { UnsavedChangesGuard } from '../Components/UnsavedChangesGuard';
import { WarningCard } from '../Components/WarningCard';
import { formatAmountAndPayer } from '../Formatting/payments';
import type { RootScreenProps } from '../route-params';
import { useAppDispatch, useAppSelector } from '../State/hooks';
import { selectReader, selectUnfinishedPayments } from '../State/payment-slice';
import { preconnectMethod } from '../State/payment-thunks';
import { selectIsOnline } from '../State/sync-slice';
import { useContactSearch } from '../State/use-contact-search';
import type { LocalContact } from '../Storage/contacts';
import type { PaymentTerms } from '../Storage/unfinished-payments';
import { isCardMethod } from '../Sync/payments/reader-state';
import { AmountField } from './AmountField';
import { ManualPaymentSheet } from './ManualPaymentSheet';
import { APPLE_TAP_LABEL, MethodPicker } from './MethodPicker';
import { DESCRIPTION_FIELDS, type PaymentValues } from './payment-fields';
import { buildPaymentTerms } from './payment-rules';
import type { PaymentDraft } from './use-payment-draft';

interface AmountFormProps {
  draft: PaymentDraft;
  title: string;
  onSubmit: (terms: PaymentTerms) => void;
  onClose: () => void;
}

export function AmountForm({ draft, title, onSubmit, onClose }: AmountFormProps): ReactElement {
  const { subject, form, method } = draft;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'PaymentAmount'>['navigation']>();
  const isOnline = useAppSelector(selectIsOnline);
  const { pairedReader } = useAppSelector(selectReader);
  const unfinishedPayments = useAppSelector(selectUnfinishedPayments);
  const [unconfirmedTerms, setUnconfirmedTerms] = useState<PaymentTerms | null>(null);

  useEffect(() => {
    if (isOnline && isCardMethod(method)) {
      dispatch(preconnectMethod(method));
    }
  }, [dispatch, isOnline, method]);

  function submitValues(values: PaymentValues): void {
    Keyboard.dismiss();
    onSubmit(buildPaymentTerms(subject, method, values));
  }

  function continuePayment(values: PaymentValues): void {
    if (!isCardMethod(method)) {
      setUnconfirmedTerms(buildPaymentTerms(subject, method, values));
    } else if (method === 'reader' && pairedReader === null) {
      navigation.navigate('CardReader');
    } else {
      submitValues(values);
    }
  }

  return (
    <Screen
      title={title}
      onClose={onClose}
      footer={
        <>
          {!isOnline && <PaymentsOfflineNotice />}
          <Button
            label="Continue"
            secondLine={method === 'tap' ? APPLE_TAP_LABEL : undefined}
            isDisabled={!isOnline}
            onPress={() => void form.handleSubmit(continuePayment)()}
          />
        </>
      }
    >
      <ScrollBody>
        {unfinishedPayments.map(({ payment }) => (
          <WarningCard
            key={payment.id}
            title="Still checking a payment"
            message={`${formatAmountAndPayer(payment)} may have gone through. Don't take it again.`}
          />
        ))}
        <AmountField draft={draft} />
        <FieldForm form={form} fields={DESCRIPTION_FIELDS} />
        {subject.kind === 'invoice' && <ContactCard contact={subject.contact} />}
        {subject.kind === 'sale' && (
          <SaleContactField contact={subject.contact} onChange={draft.setContact} />
        )}
        {subject.kind === 'registration' && <PersonCard person={subject.registration} />}
        <MethodPicker selectedMethod={method} onSelect={draft.setMethod} />
      </ScrollBody>
      {unconfirmedTerms && (
        <ManualPaymentSheet
          terms={unconfirmedTerms}
          form={form}
          isOnline={isOnline}
          onConfirm={() => void form.handleSubmit(submitValues)()}
          onCancel={() => setUnconfirmedTerms(null)}
        />
      )}
      <UnsavedChangesGuard isActive={Object.keys(form.formState.dirtyFields).length > 0} />
    </Screen>
  );
}

interface SaleContactFieldProps {
  contact: LocalContact | null;
  onChange: (contact: LocalContact | null) => void;
}

function SaleContactField(props: SaleContactFieldProps): ReactElement {
  return <ContactPicker label="Contact (optional)" search={useContactSearch()} {...props} />;
}
