import { startPhoneOnFakeBackend } from '../../../tests/sync/simulated-phone';
import { saveRememberedReader } from '../../Storage/remembered-reader';

afterEach(() => jest.useRealTimers());

/** Starts a phone that remembers the first reader in range, and switches to fake timers. */
async function startPairedPhone() {
  const { phone } = await startPhoneOnFakeBackend();
  const terminal = phone.services.cardTerminal;
  const connection = phone.session.reader;
  await saveRememberedReader(phone.session.database, terminal.readersInRange[0]);
  await connection.loadState();
  jest.useFakeTimers();
  return { phone, terminal, connection };
}

test('disconnects the reader before it connects tap to pay', async () => {
  const { terminal, connection } = await startPairedPhone();
  await connection.connectMethod('reader');

  await connection.connectMethod('tap');

  expect(terminal.connection).toBe('tap');
});

test('tap to pay aborts the search for a reader that is out of range', async () => {
  const { terminal, connection } = await startPairedPhone();
  terminal.readersInRange = [];
  const search = connection.connectMethod('reader');
  await jest.advanceTimersByTimeAsync(0);

  await connection.connectMethod('tap');

  await expect(search).rejects.toMatchObject({ code: 'canceled' });
});

test('a connect call that never returns times out', async () => {
  const { terminal, connection } = await startPairedPhone();
  jest.spyOn(terminal, 'connectReader').mockReturnValue(new Promise(() => {}));

  const result = connection.connectMethod('reader').catch(error => error);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('a required update does not time out while it progresses', async () => {
  const { phone, terminal, connection } = await startPairedPhone();
  jest.spyOn(terminal, 'connectReader').mockReturnValue(new Promise(() => {}));

  void connection.connectMethod('reader');
  for (let minute = 1; minute <= 15; minute++) {
    await jest.advanceTimersByTimeAsync(60_000);
    terminal.emitEvent({ type: 'updateProgressed', progress: minute / 15 });
  }

  expect(phone.state.payments.reader.status).toBe('connecting');
});

test('an ended session cannot initialize the terminal', async () => {
  const { phone, terminal, connection } = await startPairedPhone();
  const initialize = jest.spyOn(terminal, 'initialize');
  await phone.signOut();

  await expect(connection.connectMethod('tap')).rejects.toMatchObject({ code: 'canceled' });

  expect(initialize).not.toHaveBeenCalled();
});
