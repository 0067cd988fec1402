import {
  buildSdkError,
  mountInitializedStripeTerminal,
  mountStripeTerminal,
} from '../../../../tests/payments/stripe-sdk-mock';

test('fetches a new connection token for each SDK request', async () => {
  const { terminal, tokenProvider } = mountStripeTerminal();
  const fetchToken = jest.fn().mockResolvedValueOnce('pst_1').mockResolvedValueOnce('pst_2');

  await terminal.initialize(fetchToken);

  expect([await tokenProvider(), await tokenProvider()]).toEqual(['pst_1', 'pst_2']);
});

test('a repeated initialize keeps the SDK and its connection', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.getConnectionStatus.mockResolvedValue('connected');

  await terminal.initialize(async () => 'pst_2');

  expect(sdk.initialize).not.toHaveBeenCalled();
  expect(sdk.disconnectReader).not.toHaveBeenCalled();
});

test('initialize can be retried after an SDK error', async () => {
  const { terminal, sdk } = mountStripeTerminal();
  sdk.initialize.mockResolvedValueOnce({ error: buildSdkError('CONNECTION_TOKEN_PROVIDER_ERROR') });
  await expect(terminal.initialize(async () => 'pst_1')).rejects.toMatchObject({ code: 'network' });

  await terminal.initialize(async () => 'pst_1');

  expect(sdk.initialize).toHaveBeenCalledTimes(2);
});

test('reset cancels, then disconnects, then clears the credentials', async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.getConnectionStatus.mockResolvedValueOnce('connected');

  await terminal.reset();

  const callOrder = [
    sdk.cancelCollectPaymentMethod,
    sdk.disconnectReader,
    sdk.clearCachedCredentials,
  ].flatMap(call => call.mock.invocationCallOrder);
  expect(callOrder).toHaveLength(3);
  expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
});

test('the token provider rejects after reset', async () => {
  const { terminal, tokenProvider } = await mountInitializedStripeTerminal();

  await terminal.reset();

  await expect(tokenProvider()).rejects.toThrow('signed out');
});

test('reset makes no SDK call before initialization', async () => {
  const { terminal, sdk } = mountStripeTerminal();

  await terminal.reset();

  expect(Object.values(sdk).flatMap(call => call.mock.calls)).toEqual([]);
});

test('reset resolves when an SDK call never returns', async () => {
  jest.useFakeTimers();
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.cancelCollectPaymentMethod.mockReturnValue(new Promise(() => {}));

  const reset = terminal.reset();
  await jest.runOnlyPendingTimersAsync();

  await expect(reset).resolves.toBeUndefined();
  jest.useRealTimers();
});

test("initialize rejects while the previous account's reader stays connected", async () => {
  const { terminal, sdk } = await mountInitializedStripeTerminal();
  sdk.getConnectionStatus.mockResolvedValue('connected');
  await terminal.reset();

  const initialization = terminal.initialize(async () => 'pst_other_account');

  await expect(initialization).rejects.toMatchObject({ code: 'reader_busy' });
  expect(sdk.clearCachedCredentials).not.toHaveBeenCalled();
});
