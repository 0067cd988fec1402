import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import { fillField, openContact, pressButton } from '../../tests/support/screen-actions';
import { failTransactions, SAVE_FAILED_PATTERN } from '../../tests/support/storage-failures';

async function renderComposer(body: string) {
  const tenant = createTestTenant();
  tenant.addContact();
  const app = await renderApp({ tenant });
  await openContact('Ana Ruiz');
  await pressButton('Add note');
  await fillField('Note', body);
  return app;
}

test('counts the characters', async () => {
  await renderComposer('Wants a decal');

  expect(screen.getByText('13 / 4,000')).toBeOnTheScreen();
});

test('saves a note of 4,000 characters', async () => {
  const body = 'x'.repeat(4000);
  const { tenant } = await renderComposer(body);

  await pressButton('Save');

  await waitFor(() => expect(tenant.records.notes).toMatchObject([{ body }]));
});

test('rejects a note of 4,001 characters', async () => {
  await renderComposer('x'.repeat(4001));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 4,000 characters or fewer');
});

test('rejects a blank note', async () => {
  await renderComposer(' \n\u0000');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Write a note first');
});

test('marks a note until it has synced', async () => {
  const { phone } = await renderComposer('Wants a decal');
  act(() => phone.network.setCondition('offline'));
  await pressButton('Save');
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

  act(() => phone.network.setCondition('online'));

  await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
});

test('keeps the text when SQLite cannot store the note', async () => {
  await renderComposer('Wants a decal');
  failTransactions();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(SAVE_FAILED_PATTERN);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a decal');
});

test("asks before Android's back button discards the text", async () => {
  await renderComposer('Wants a decal');

  fireEvent(screen.getByLabelText('Note'), 'requestClose');

  expect(screen.getByText(/^Discard this note\?/)).toBeOnTheScreen();
});

test('closes without saving once discarding is confirmed', async () => {
  const { tenant } = await renderComposer('Wants a decal');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  expect(tenant.records.notes).toEqual([]);
});
