import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestTenant, type TestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import { openContact, pressButton } from '../../tests/support/screen-actions';

let tenant: TestTenant;
let contactId: string;

beforeEach(() => {
  tenant = createTestTenant();
  contactId = tenant.addContact({ phone: '(555) 010-0122', email: 'ana@bright.example' }).id;
});

async function renderRecord() {
  await renderApp({ tenant });
  await openContact('Ana Ruiz');
}

test('shows the remaining amount and due date of an open invoice', async () => {
  tenant.addInvoice({ contactId, totalCents: 10_000, paidCents: 4000, dueDate: '2027-01-31' });

  await renderRecord();

  expect(await screen.findByText('$60.00 of $100.00 · due Jan 31')).toBeOnTheScreen();
});

test('omits paid and void invoices', async () => {
  tenant.addInvoice({ contactId, number: 'A', status: 'paid', paidCents: 10_000 });
  tenant.addInvoice({ contactId, number: 'B', status: 'void' });
  tenant.addInvoice({ contactId, number: 'C' });

  await renderRecord();

  expect(await screen.findByText(/^Invoice /)).toHaveTextContent('Invoice C');
});

test('lists notes newest first', async () => {
  tenant.addNote({ contactId, body: 'Older visit', createdAt: '2027-01-03T15:00:00.000Z' });
  tenant.addNote({ contactId, body: 'Newer visit', createdAt: '2027-01-05T15:00:00.000Z' });

  await renderRecord();

  const bodies = (await screen.findAllByText(/ visit$/)).map(text => text.props.children);
  expect(bodies).toEqual(['Newer visit', 'Older visit']);
});

describe('with seven notes', () => {
  beforeEach(() => {
    for (let index = 0; index < 7; index++) {
      tenant.addNote({ contactId, body: 'Visit' });
    }
  });

  test('lists five', async () => {
    await renderRecord();

    expect(await screen.findAllByText('Visit')).toHaveLength(5);
  });

  test('lists all of them on request', async () => {
    await renderRecord();

    await pressButton('Show 2 older notes');

    expect(screen.getAllByText('Visit')).toHaveLength(7);
  });
});

test.each([
  [false, 1],
  [true, 0],
])('gives a past task with done %s %i "Overdue" chip', async (done, chipCount) => {
  tenant.addTask({ contactId, dueDate: '2027-01-07', done });

  await renderRecord();

  await screen.findByText('Due yesterday');
  expect(screen.queryAllByText('Overdue')).toHaveLength(chipCount);
});

test('lists linked transactions', async () => {
  tenant.addTransaction({ contactId, description: 'Window decal' });

  await renderRecord();

  expect(await screen.findByText('Window decal')).toBeOnTheScreen();
});

test('lists only the tasks linked to the contact', async () => {
  tenant.addTask({ contactId, title: 'Linked errand' });
  tenant.addTask({ title: 'Unlinked errand' });

  await renderRecord();

  expect(await screen.findByText(/errand$/)).toHaveTextContent('Linked errand');
});

test("opens the person's organization from the card with its balance", async () => {
  const organization = tenant.addContact({ firstName: '', lastName: 'Acme', company: 'Acme' });
  tenant.addInvoice({ contactId: organization.id, totalCents: 111_850 });
  tenant.updateContact(contactId, { organizationContactId: organization.id });
  await renderRecord();

  await pressButton('Organization balance $1,118.50');

  expect(await screen.findByRole('heading', { name: 'Acme' })).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:5550100122'],
  ['Text', 'sms:5550100122'],
  ['Email', 'mailto:ana@bright.example'],
])('%s opens %s', async (label, expectedUrl) => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderRecord();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports a URL that no app can open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
  await renderRecord();

  await pressButton('Email');

  expect(await screen.findByText('This phone has no app for that.')).toBeOnTheScreen();
});

test('disables Call without a phone number', async () => {
  tenant.updateContact(contactId, { phone: null });

  await renderRecord();

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

describe('opened for the first time while offline', () => {
  async function renderOfflineRecord() {
    tenant.addNote({ contactId, body: 'Earlier visit' });
    const app = await renderApp({
      tenant,
      configurePhone: phone => phone.network.setCondition('offline'),
    });
    await openContact('Ana Ruiz');
    return app;
  }

  test('says that the history needs a connection', async () => {
    await renderOfflineRecord();

    expect(await screen.findByText(/^Connect to see earlier notes/)).toBeOnTheScreen();
  });

  test('downloads the history on reconnect', async () => {
    const { phone } = await renderOfflineRecord();

    act(() => phone.network.setCondition('online'));

    expect(await screen.findByText('Earlier visit')).toBeOnTheScreen();
  });
});
