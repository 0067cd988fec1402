import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import { fillField, openContact, openTab, pressButton } from '../../tests/support/screen-actions';

async function saveTask() {
  await pressButton('Save');
  await screen.findByText('Task saved');
  await advanceTime(0);
}

describe('creating', () => {
  async function renderForm() {
    const tenant = createTestTenant();
    const contact = tenant.addContact();
    const app = await renderApp({ tenant });
    await openTab('Tasks');
    await pressButton('New task');
    await fillField('Title', 'Renewal call');
    return { ...app, contact };
  }

  test('requires a title', async () => {
    await renderForm();
    await fillField('Title', ' ');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title');
  });

  test('lists the new task while offline', async () => {
    const { phone } = await renderForm();
    act(() => phone.network.setCondition('offline'));

    await saveTask();

    expect(await screen.findByRole('checkbox', { name: 'Renewal call' })).toBeOnTheScreen();
  });

  test('stores the date from the date picker', async () => {
    const { phone, tenant } = await renderForm();
    await pressButton('Due date: No due date');
    act(() => phone.datePicker.selectDate('2027-02-01'));

    await saveTask();

    expect(tenant.records.tasks).toMatchObject([{ dueDate: '2027-02-01' }]);
  });

  test('links the contact from the contact picker', async () => {
    const { tenant, contact } = await renderForm();
    await pressButton('Contact: Choose a contact');
    await pressButton('Ana Ruiz');

    await saveTask();

    expect(tenant.records.tasks).toMatchObject([{ contactId: contact.id }]);
  });

  test('links the contact whose record opened the form', async () => {
    const tenant = createTestTenant();
    const contact = tenant.addContact();
    await renderApp({ tenant });
    await openContact('Ana Ruiz');
    await pressButton('Add task');
    await fillField('Title', 'Renewal call');

    await saveTask();

    expect(tenant.records.tasks).toMatchObject([{ contactId: contact.id }]);
  });
});

describe('editing', () => {
  async function renderForm() {
    const tenant = createTestTenant();
    tenant.addTask({ title: 'Renewal call', dueDate: '2027-01-15' });
    const app = await renderApp({ tenant });
    await pressButton('Renewal call');
    return app;
  }

  test('sends only the changed field', async () => {
    const { phone } = await renderForm();
    fireEvent(await screen.findByLabelText('Done'), 'valueChange', true);

    await saveTask();

    const bodies = phone.network.getRequests(/^PATCH \/tasks/).map(request => request.body);
    expect(bodies).toEqual([{ done: true }]);
  });

  test('clears the due date', async () => {
    const { tenant } = await renderForm();
    await pressButton('Clear due date');

    await saveTask();

    expect(tenant.records.tasks).toMatchObject([{ dueDate: null }]);
  });

  test('asks before leaving an unsaved change', async () => {
    await renderForm();
    await pressButton('Clear due date');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
