import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReconciledPayment } from '../Sync/payments/payment-reconciler';
import { INITIAL_READER_STATE, type ReaderState } from '../Sync/payments/reader-state';

interface PaymentState {
  reader: ReaderState;
  /** The interrupted payments whose outcome staff have not seen yet. */
  unfinishedPayments: ReconciledPayment[];
}

const initialState: PaymentState = { reader: INITIAL_READER_STATE, unfinishedPayments: [] };

export const paymentSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    readerChanged(state, action: PayloadAction<ReaderState>): void {
      state.reader = action.payload;
    },
    paymentsReconciled(state, action: PayloadAction<ReconciledPayment[]>): void {
      state.unfinishedPayments = action.payload;
    },
  },
  selectors: {
    selectReader: (state): ReaderState => state.reader,
    selectUnfinishedPayments: (state): ReconciledPayment[] => state.unfinishedPayments,
    selectRecoveredPayment: (state): ReconciledPayment | undefined =>
      state.unfinishedPayments.find(({ outcome }) => outcome.status !== 'unknown'),
  },
});

export const { readerChanged, paymentsReconciled } = paymentSlice.actions;

export const { selectReader, selectUnfinishedPayments, selectRecoveredPayment } =
  paymentSlice.selectors;
