import { startOfflinePhone } from '../../tests/sync/simulated-phone';

test('getTasks sorts by due date, with undated tasks last', async () => {
  const { phone } = await startOfflinePhone();
  for (const dueDate of [null, '2027-02-01', '2027-01-08']) {
    await phone.createTask({ title: 'Call', dueDate });
  }

  const tasks = await phone.readTasks();

  expect(tasks.map(task => task.dueDate)).toEqual(['2027-01-08', '2027-02-01', null]);
});

test('getTasks applies an update to a task that was created offline', async () => {
  const { phone } = await startOfflinePhone();
  await phone.createTask({ title: 'Call' });
  const [task] = await phone.readTasks();

  await phone.updateTask(task.id, { done: true });

  expect(await phone.readTasks()).toEqual([{ ...task, done: true }]);
});

test('getTasks names a linked contact that was created offline', async () => {
  const { phone } = await startOfflinePhone();
  const contactId = await phone.createContact({ firstName: 'Ana', lastName: 'Ruiz' });

  await phone.createTask({ title: 'Call', contactId });

  expect(await phone.readTasks()).toMatchObject([{ contactName: 'Ana Ruiz' }]);
});

test('updateTask queues nothing when there are no changes', async () => {
  const { phone } = await startOfflinePhone();

  await phone.updateTask('task-id', {});

  expect(await phone.readPendingActions()).toEqual([]);
});
