import {
  buildSdkError,
  mountInitializedStripeTerminal,
} from '../../../../tests/payments/stripe-sdk-mock';

test('passes the retrieved intent to collect and the collected intent to confirm', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();

  await terminal.collectCard('pi_1_secret');
  await terminal.authorizeCard();

  expect(sdk.retrievePaymentIntent).toHaveBeenCalledWith('pi_1_secret');
  expect(sdk.collectPaymentMethod).toHaveBeenCalledWith({
    paymentIntent: { sdkUuid: 'retrieved' },
  });
  expect(sdk.confirmPaymentIntent).toHaveBeenCalledWith({
    paymentIntent: { sdkUuid: 'collected' },
  });
});

test('retrieves the intent again for each collection', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();

  await terminal.collectCard('pi_1_secret');
  await terminal.collectCard('pi_1_secret');

  expect(sdk.retrievePaymentIntent).toHaveBeenCalledTimes(2);
});

test('a cancel during the retrieve prevents the collection', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();

  const collection = terminal.collectCard('pi_1_secret');
  void terminal.cancelCollection();

  await expect(collection).rejects.toMatchObject({ code: 'canceled' });
  expect(sdk.collectPaymentMethod).not.toHaveBeenCalled();
});

test('cancelCollection resolves when no operation is running', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.cancelCollectPaymentMethod.mockResolvedValue({ error: buildSdkError('CANCEL_FAILED') });

  await expect(terminal.cancelCollection()).resolves.toBeUndefined();
});

test('a decline carries apiError.declineCode', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  const apiError = { declineCode: 'insufficient_funds' };
  sdk.confirmPaymentIntent.mockResolvedValue({
    error: buildSdkError('DECLINED_BY_STRIPE_API', { apiError }),
  });
  await terminal.collectCard('pi_1_secret');

  await expect(terminal.authorizeCard()).rejects.toMatchObject({
    code: 'declined',
    declineCode: 'insufficient_funds',
  });
});

test('an unmapped SDK error becomes unknown and keeps its code in the message', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.collectPaymentMethod.mockResolvedValue({ error: buildSdkError('READER_TAMPERED') });

  await expect(terminal.collectCard('pi_1_secret')).rejects.toMatchObject({
    code: 'unknown',
    message: 'READER_TAMPERED: SDK message',
  });
});
