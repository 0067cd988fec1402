import { beforeEach, expect, test } from 'vitest';
import { insertContact } from '../../tests/support/factories.js';
import {
  setUpTestServer,
  signInColleague,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function postTask(fields = {}) {
  return staff.api.post('/tasks').send({ title: 'Call Ana', ...fields });
}

test('returns 201 with an open task', async () => {
  const contact = await insertContact(staff);

  const response = await postTask({ contactId: contact.id, dueDate: '2027-01-08' });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    tenantId: staff.tenantId,
    assigneeId: staff.staffUserId,
    contactId: contact.id,
    title: 'Call Ana',
    dueDate: '2027-01-08',
    done: false,
    updatedAt: expect.any(String),
  });
});

test('returns 409 when the id is taken', async () => {
  const { body: task } = await postTask();

  const response = await postTask({ id: task.id });

  expect(response.body.code).toBe('duplicate_id');
});

test.each([
  ['title', ' '],
  ['dueDate', '2027-02-29'],
  ['dueDate', '0000-01-01'],
  ['dueDate', '01/08/2027'],
  ['dueDate', '2027-01-08T00:00:00Z'],
])('returns 400 for the %s %j', async (field, value) => {
  const response = await postTask({ [field]: value });

  expect(response.body).toMatchObject({ code: 'validation_failed', field });
});

test('lists tasks by due date, with undated ones last', async () => {
  for (const dueDate of [null, '2027-02-01', '2027-01-08']) {
    await postTask({ dueDate });
  }

  const response = await staff.api.get('/tasks');

  expect(response.body.items.map(task => task.dueDate)).toEqual(['2027-01-08', '2027-02-01', null]);
});

test('changes only the given fields', async () => {
  const { body: task } = await postTask({
    contactId: (await insertContact(staff)).id,
    dueDate: '2027-01-08',
  });

  const response = await staff.api.patch(`/tasks/${task.id}`).send({ done: true });

  expect(response.body).toEqual({ ...task, done: true, updatedAt: expect.any(String) });
});

test('clears the due date and the contact with null', async () => {
  const { body: task } = await postTask({
    contactId: (await insertContact(staff)).id,
    dueDate: '2027-01-08',
  });

  const response = await staff.api
    .patch(`/tasks/${task.id}`)
    .send({ contactId: null, dueDate: null });

  expect(response.body).toMatchObject({ contactId: null, dueDate: null });
});

test('ignores an assigneeId in the body', async () => {
  const colleague = await signInColleague(server, staff);

  const response = await postTask({ assigneeId: colleague.staffUserId });

  expect(response.body.assigneeId).toBe(staff.staffUserId);
});

test("omits a colleague's tasks from the list", async () => {
  const colleague = await signInColleague(server, staff);
  await postTask();

  const response = await colleague.api.get('/tasks');

  expect(response.body.items).toEqual([]);
});

test("returns 404 for an edit to a colleague's task, and leaves it unchanged", async () => {
  const colleague = await signInColleague(server, staff);
  const { body: task } = await postTask();

  const response = await colleague.api.patch(`/tasks/${task.id}`).send({ done: true });

  expect(response.status).toBe(404);
  expect((await staff.api.get('/tasks')).body.items).toEqual([task]);
});
