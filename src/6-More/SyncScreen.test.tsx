import { act, screen } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import {
  addNote,
  fillField,
  openContact,
  openTab,
  pressButton,
} from '../../tests/support/screen-actions';

async function renderRecord() {
  const tenant = createTestTenant();
  const contact = tenant.addContact();
  const app = await renderApp({ tenant });
  await openContact('Ana Ruiz');
  return { ...app, contact };
}

async function openSync() {
  await openTab('More');
  await pressButton('Sync');
}

test('updates the last sync time on "Sync now"', async () => {
  await renderApp();
  await openSync();
  jest.setSystemTime(new Date('2027-01-08T10:05'));

  await pressButton('Sync now');

  expect(await screen.findByText('Last sync: Today, 10:05 AM')).toBeOnTheScreen();
});

test('reports that "Sync now" has no connection', async () => {
  await renderApp({ configurePhone: phone => phone.network.setCondition('offline') });
  await openSync();

  await pressButton('Sync now');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('lists a waiting action', async () => {
  const { phone } = await renderRecord();
  act(() => phone.network.setCondition('offline'));
  await addNote('Wants a decal');

  await openSync();

  expect(await screen.findByText('Note on Ana Ruiz')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

/** Opens Sync with a phone edit that conflicted after the record was closed. */
async function renderConflict() {
  const { phone, tenant, contact } = await renderRecord();
  act(() => phone.network.setCondition('offline'));
  await pressButton('Edit phone');
  await fillField('Phone', '555 010 0122');
  await pressButton('Save');
  await openSync();
  tenant.updateContact(contact.id, { phone: '555 010 0188' });
  act(() => phone.network.setCondition('online'));
  await screen.findByText('Choose which to keep');
  return { phone, tenant };
}

test('resolves a conflict', async () => {
  const { tenant } = await renderConflict();

  await pressButton('Choose which to keep');
  await pressButton('Keep mine');

  expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
  expect(tenant.records.contacts).toMatchObject([{ phone: '555 010 0122' }]);
});

test('does not offer to discard a resolved edit unprompted when it is flagged', async () => {
  const { phone } = await renderConflict();
  phone.network.injectFault(/^PATCH /, { status: 500 }, 5);

  await pressButton('Choose which to keep');
  await pressButton('Keep mine');
  await advanceTime(120_000);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Discard this change?')).not.toBeOnTheScreen();
});

describe('a flagged action', () => {
  async function renderFlaggedNote() {
    const app = await renderRecord();
    app.phone.network.injectFault('POST /notes', { status: 500 }, 5);
    await addNote('Wants a decal');
    await advanceTime(120_000);
    await openSync();
    return app;
  }

  test('puts a badge on the More tab', async () => {
    await renderFlaggedNote();

    expect(screen.getByLabelText('More, 1 change to review')).toHaveTextContent(/1/);
  });

  test('shows its content and the reason', async () => {
    await renderFlaggedNote();

    expect(await screen.findByText('Wants a decal')).toBeOnTheScreen();
    expect(screen.getByText('The server had a problem saving it.')).toBeOnTheScreen();
  });

  test('is uploaded on Retry', async () => {
    const { tenant } = await renderFlaggedNote();

    await pressButton('Retry');

    await screen.findByText('No changes waiting');
    expect(tenant.records.notes).toHaveLength(1);
  });

  test('is deleted once Discard is confirmed', async () => {
    const { tenant } = await renderFlaggedNote();

    await pressButton('Discard');
    await pressButton('Discard change');

    await screen.findByText('No changes waiting');
    expect(tenant.records.notes).toEqual([]);
  });
});

test('uploads every flagged action on "Retry all"', async () => {
  const { phone, tenant } = await renderRecord();
  phone.network.injectFault('POST /notes', { status: 500 }, 10);
  await addNote('Wants a decal');
  await addNote('Moving in April');
  await advanceTime(120_000);
  await openSync();

  await pressButton('Retry all 2');

  await screen.findByText('No changes waiting');
  expect(tenant.records.notes).toHaveLength(2);
});
