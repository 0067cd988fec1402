import type { ReactElement } from 'react';

import { CardReaderScreen } from '../5-Payments/CardReaderScreen';
import { PaymentAmountScreen } from '../5-Payments/PaymentAmountScreen';
import { ReceiptScreen } from '../5-Payments/ReceiptScreen';
import { RecoveredPaymentScreen } from '../5-Payments/RecoveredPaymentScreen';
import { SupportedDevicesScreen } from '../5-Payments/SupportedDevicesScreen';
import { TodaysPaymentsScreen } from '../5-Payments/TodaysPaymentsScreen';
import { RootStack } from './stacks';

/** The phone changes hands during a payment, so a swipe at its edge must not leave the flow. */
const FLOW_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function renderPaymentScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="PaymentAmount"
        component={PaymentAmountScreen}
        options={FLOW_OPTIONS}
      />
      <RootStack.Screen
        name="RecoveredPayment"
        component={RecoveredPaymentScreen}
        options={FLOW_OPTIONS}
      />
      <RootStack.Screen name="Receipt" component={ReceiptScreen} />
      <RootStack.Screen name="TodaysPayments" component={TodaysPaymentsScreen} />
      <RootStack.Screen name="CardReader" component={CardReaderScreen} />
      <RootStack.Screen name="SupportedDevices" component={SupportedDevicesScreen} />
    </>
  );
}
