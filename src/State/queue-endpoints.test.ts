import { startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { queueApi } from './queue-endpoints';

jest.useFakeTimers();

test('getPendingActions describes what each action would save', async () => {
  const { phone, contact } = await startPhoneWithContact({ phone: '555-010-0000' });
  phone.network.setCondition('offline');

  await phone.createContact({ lastName: 'Okafor', company: 'Acme Tool' });
  await phone.editContact(contact.id, { company: 'Bright Bakery', phone: '' });
  await phone.createTask({ title: 'Send the packet', done: true });

  expect(await phone.readPendingActions()).toMatchObject([
    { title: 'New contact: Okafor', content: 'Last name: Okafor\nCompany: Acme Tool' },
    { title: 'Edit to Ana Ruiz', content: 'Company: Bright Bakery\nPhone: (removed)' },
    { title: 'New task: Send the packet', content: 'Done' },
  ]);
});

test('getQueueCounts counts a flagged action, but not a waiting one, as needing attention', async () => {
  const { phone, contact } = await startPhoneWithContact();
  phone.network.injectFault('POST /notes', { status: 500 }, 5);
  await phone.addNote(contact.id, 'Flagged');
  await jest.advanceTimersByTimeAsync(600_000);
  phone.network.setCondition('offline');
  await phone.addNote(contact.id, 'Waiting');

  const counts = await phone.store.dispatch(queueApi.endpoints.getQueueCounts.initiate()).unwrap();

  expect(counts).toEqual({ pendingCount: 2, attentionCount: 1 });
});
