import type { CardMethod } from '../Api/generated';
import { PaymentFlow, type PaymentServices, type PaymentStep } from '../Sync/payments/payment-flow';
import { PaymentReconciler } from '../Sync/payments/payment-reconciler';
import { ReaderConnection } from '../Sync/payments/reader-connection';
import type { SyncEngine } from '../Sync/sync-engine';
import { paymentsReconciled, readerChanged } from './payment-slice';
import { getSession } from './session';
import { selectTenant } from './session-slice';
import type { AppThunk } from './store';

/** The services stop when `engine.signal` aborts. Neither uses the card terminal until asked. */
export function createPaymentServices(engine: SyncEngine): AppThunk<PaymentServices> {
  return (dispatch, getState, { services }) => {
    const reader = new ReaderConnection({
      ...engine,
      services,
      getTenant: () => selectTenant(getState()),
      onChange: state => dispatch(readerChanged(state)),
    });
    void reader.loadState();
    const paymentReconciler = new PaymentReconciler(engine, payments =>
      dispatch(paymentsReconciled(payments)),
    );
    return { reader, paymentReconciler };
  };
}

export function createPaymentFlow(
  onStepChange: (step: PaymentStep | null) => void,
): AppThunk<PaymentFlow> {
  return (_dispatch, _getState, extra) => new PaymentFlow(getSession(extra), onStepChange);
}

export function getReaderConnection(): AppThunk<ReaderConnection> {
  return (_dispatch, _getState, extra) => getSession(extra).reader;
}

export function preconnectMethod(method: CardMethod): AppThunk {
  return (_dispatch, _getState, { session }) => void session?.reader.preconnectMethod(method);
}

export function reconcilePayments(): AppThunk {
  return (_dispatch, _getState, { session }) => void session?.paymentReconciler.reconcilePayments();
}
