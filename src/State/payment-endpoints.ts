import { sendReceipt, type Transaction } from '../Api/generated';
import type { PaymentOrigin } from '../payment-route-params';
import { type PaymentSubject, readPaymentSubject } from '../Storage/payment-subject';
import { listDayTransactions } from '../Storage/transactions';
import { storeRecords } from '../Sync/cache-updates';
import { downloadDayTransactions } from '../Sync/payments/payment-downloads';
import { cacheApi, serverApi, withSession } from './base-apis';

export const { useGetPaymentSubjectQuery, useGetDayTransactionsQuery } = cacheApi.injectEndpoints({
  endpoints: build => ({
    getPaymentSubject: build.query<PaymentSubject | null, PaymentOrigin>({
      queryFn: withSession(({ database }, origin) => readPaymentSubject(database, origin)),
      providesTags: ['contacts', 'invoices', 'events', 'registrations'],
    }),
    getDayTransactions: build.query<Transaction[], string>({
      queryFn: withSession(({ database }, date) => listDayTransactions(database, date)),
      providesTags: ['transactions'],
    }),
  }),
});

export const { useDownloadDayTransactionsQuery, useSendReceiptMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      downloadDayTransactions: build.query<void, string>({
        queryFn: withSession(downloadDayTransactions),
      }),
      sendReceipt: build.mutation<void, { transaction: Transaction; email: string }>({
        queryFn: withSession(async (session, { transaction, email }) => {
          await sendReceipt({
            client: session.client,
            body: { transactionId: transaction.id, email },
          });
          // The receipt has been sent, whether or not the cache can store its recipient.
          await Promise.allSettled([
            storeRecords(session, { transactions: [{ ...transaction, receiptEmail: email }] }),
          ]);
        }),
      }),
    }),
  });
