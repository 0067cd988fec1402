import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { renderApp } from '../../tests/support/render-app';
import { openTab, submitCredentials } from '../../tests/support/screen-actions';
import { failTransactions, SAVE_FAILED_PATTERN } from '../../tests/support/storage-failures';
import type { Task } from '../Api/generated';

async function renderTasks(...tasks: Partial<Task>[]) {
  const tenant = createTestTenant();
  tasks.forEach(task => tenant.addTask(task));
  await renderApp({ tenant });
  await openTab('Tasks');
  return tenant;
}

test('shows an empty state without tasks', async () => {
  await renderTasks();

  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

test('does not claim an empty list when the tasks failed to download', async () => {
  const { phone, tenant } = await renderApp({ isSignedIn: false });
  phone.network.injectFault('GET /tasks', 'drop-request', Infinity);
  await submitCredentials(tenant.credentials);

  await openTab('Tasks');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test.each([
  ['2027-01-07', 'Overdue'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Later'],
  [null, 'Later'],
])('lists a task with dueDate %s under %s', async (dueDate, expectedTitle) => {
  await renderTasks({ dueDate });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('lists only done tasks under the Done filter', async () => {
  await renderTasks({ title: 'Open errand' }, { title: 'Done errand', done: true });

  await userEvent.press(await screen.findByRole('radio', { name: 'Done' }));

  expect(await screen.findByText(/errand$/)).toHaveTextContent('Done errand');
});

test('marks a task done from its checkbox', async () => {
  const tenant = await renderTasks({});

  await userEvent.press(await screen.findByRole('checkbox'));

  await waitFor(() => expect(tenant.records.tasks).toMatchObject([{ done: true }]));
  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

test('reports a toggle that SQLite cannot store', async () => {
  await renderTasks({});
  failTransactions();

  await userEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
