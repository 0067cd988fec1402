import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParams } from '../route-params';
import { useAppDispatch, useAppSelector } from '../State/hooks';
import { selectRecoveredPayment } from '../State/payment-slice';
import { reconcilePayments } from '../State/payment-thunks';
import { selectIsOnline } from '../State/sync-slice';

/** Reconciles interrupted payments at launch and on reconnect, and opens each one that has an outcome. */
export function PaymentRecovery(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const isOnline = useAppSelector(selectIsOnline);
  const recoveredPaymentId = useAppSelector(selectRecoveredPayment)?.payment.id;

  useEffect(() => {
    dispatch(reconcilePayments());
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (recoveredPaymentId !== undefined) {
      navigation.navigate('RecoveredPayment');
    }
  }, [navigation, recoveredPaymentId]);

  return null;
}
