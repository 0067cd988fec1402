import {
  buildSdkError,
  M2_READER,
  mountInitializedStripeTerminal,
} from '../../../../tests/payments/stripe-sdk-mock';

describe('tap to pay', () => {
  test('is unsupported when supportsReadersOfType returns an error', async () => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    const error = buildSdkError('TAP_TO_PAY_UNSUPPORTED_DEVICE');
    sdk.supportsReadersOfType.mockResolvedValue({ readerSupportResult: false, error });

    expect(await terminal.checkTapToPaySupport()).toBe(false);
  });

  test('connects with auto-reconnect and without terms acceptance', async () => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();

    await terminal.connectTapToPay('tml_1', 'Riverbend Chamber');

    expect(sdk.easyConnect).toHaveBeenCalledWith({
      discoveryMethod: 'tapToPay',
      locationId: 'tml_1',
      merchantDisplayName: 'Riverbend Chamber',
      autoReconnectOnUnexpectedDisconnect: true,
      tosAcceptancePermitted: false,
    });
  });

  test.each([
    ['2910', 'UNSUPPORTED_OPERATION', 'tap_unsupported'],
    ['2920', 'UNSUPPORTED_OPERATION', 'tap_passcode_required'],
    ['2930', 'UNSUPPORTED_OPERATION', 'tap_call_in_progress'],
    ['2960', 'READER_SOFTWARE_UPDATE_FAILED', 'tap_icloud_required'],
    ['3930', 'READER_SOFTWARE_UPDATE_FAILED', 'tap_terms_not_accepted'],
    ['3970', 'DECLINED_BY_STRIPE_API', 'processor_not_configured'],
  ])('maps iOS error %s (%s) to %s', async (nativeErrorCode, sdkCode, expectedCode) => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    sdk.easyConnect.mockResolvedValue({ error: buildSdkError(sdkCode, { nativeErrorCode }) });

    const connection = terminal.connectTapToPay('tml_1', 'Riverbend Chamber');

    await expect(connection).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('Bluetooth readers', () => {
  test('emits discovered readers with their model names', async () => {
    const { callbacks, events } = await mountInitializedStripeTerminal();

    callbacks.onUpdateDiscoveredReaders([M2_READER]);

    const reader = { serialNumber: 'STRM26138003393', modelName: 'Stripe Reader M2' };
    expect(events).toMatchObject([{ type: 'readersDiscovered', readers: [reader] }]);
  });

  test.each(['CANCELED', 'BLUETOOTH_SCAN_TIMED_OUT'])('discovery resolves on %s', async code => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    sdk.discoverReaders.mockResolvedValue({ error: buildSdkError(code) });

    await expect(terminal.discoverReaders()).resolves.toBeUndefined();
  });

  test('a discovery that never completes does not block a second cancellation', async () => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    sdk.discoverReaders.mockReturnValue(new Promise(() => {}));
    void terminal.discoverReaders();
    void terminal.cancelDiscovery();

    await expect(terminal.cancelDiscovery()).resolves.toBeUndefined();
  });

  test('discovery rejects when Bluetooth is off', async () => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    sdk.discoverReaders.mockResolvedValue({ error: buildSdkError('BLUETOOTH_PERMISSION_DENIED') });

    const discovery = terminal.discoverReaders();

    await expect(discovery).rejects.toMatchObject({ code: 'bluetooth_unavailable' });
  });

  test("connects with the SDK's reader object and auto-reconnect", async () => {
    const { terminal, sdk, callbacks } = await mountInitializedStripeTerminal();
    callbacks.onUpdateDiscoveredReaders([M2_READER]);

    await terminal.connectReader(M2_READER.serialNumber, 'tml_1');

    expect(sdk.connectReader).toHaveBeenCalledWith({
      discoveryMethod: 'bluetoothScan',
      reader: M2_READER,
      locationId: 'tml_1',
      autoReconnectOnUnexpectedDisconnect: true,
    });
  });

  test('disconnect cancels a reconnection in progress', async () => {
    const { terminal, sdk } = await mountInitializedStripeTerminal();
    sdk.getConnectionStatus.mockResolvedValue('reconnecting');

    await terminal.disconnectReader();

    expect(sdk.cancelReaderReconnection).toHaveBeenCalledTimes(1);
  });

  test('emits disconnected when the reconnection fails', async () => {
    const { callbacks, events } = await mountInitializedStripeTerminal();

    callbacks.onDidStartReaderReconnect(M2_READER, 'bluetoothSignalLost');
    callbacks.onDidFailReaderReconnect(M2_READER);

    expect(events).toEqual([{ type: 'reconnectStarted' }, { type: 'disconnected' }]);
  });
});

describe('firmware updates', () => {
  test('emits the estimate, the progress and the result', async () => {
    const { callbacks, events } = await mountInitializedStripeTerminal();

    callbacks.onDidReportAvailableUpdate({ estimatedUpdateTime: 'estimate2To5Minutes' });
    callbacks.onDidReportReaderSoftwareUpdateProgress(0.4);
    callbacks.onDidFinishInstallingUpdate({});

    expect(events).toEqual([
      { type: 'updateAvailable', maxMinutes: 5 },
      { type: 'updateProgressed', progress: 0.4 },
      { type: 'updateFinished', isInstalled: true },
    ]);
  });

  test("installUpdate rejects with the finish callback's error", async () => {
    const { terminal, callbacks } = await mountInitializedStripeTerminal();
    const error = buildSdkError('READER_SOFTWARE_UPDATE_FAILED_BATTERY_LOW');

    const update = terminal.installUpdate();
    callbacks.onDidFinishInstallingUpdate(undefined, error);

    await expect(update).rejects.toMatchObject({ code: 'update_battery_low' });
  });

  test('installUpdate rejects when the reader disconnects', async () => {
    const { terminal, callbacks } = await mountInitializedStripeTerminal();

    const update = terminal.installUpdate();
    callbacks.onDidDisconnect('poweredOff');

    await expect(update).rejects.toMatchObject({ code: 'update_failed' });
  });
});
