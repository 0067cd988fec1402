import { beforeEach, describe, expect, test } from 'vitest';
import { readFeedToEnd } from '../../tests/support/change-feed.js';
import {
  insertContacts,
  insertRegistrations,
  insertTicketType,
} from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const server = await setUpTestServer();

function createContactFeed(staff) {
  return {
    path: '/contacts/changes',
    insertRows: count => insertContacts(staff, Array(count).fill({})),
    updateRow: ({ id, updatedAt }) =>
      staff.api.patch(`/contacts/${id}`).send({ updatedAt, company: 'Bright Bakery' }).expect(200),
  };
}

async function createRegistrationFeed(staff) {
  const ticketType = await insertTicketType(staff);
  return {
    path: `/events/${ticketType.eventId}/registrations`,
    insertRows: count => insertRegistrations(staff, ticketType, Array(count).fill({})),
    updateRow: ({ id }) => staff.api.post(`/registrations/${id}/check-in`).expect(200),
  };
}

function listSortedIds(rows) {
  return rows.map(row => row.id).sort();
}

/** Maps each id to the `updatedAt` of its last occurrence. */
function getVersions(rows) {
  return Object.fromEntries(rows.map(row => [row.id, row.updatedAt]));
}

describe.each([
  ['contacts', createContactFeed],
  ['registrations', createRegistrationFeed],
])('the feed of %s', (table, createFeed) => {
  let staff;
  let feed;

  beforeEach(async () => {
    staff = await signInToNewTenant(server);
    feed = await createFeed(staff);
  });

  test.each([
    [500, false],
    [501, true],
  ])('returns 500 of %i rows with hasMore %s', async (rowCount, hasMore) => {
    await feed.insertRows(rowCount);

    const { body: page } = await staff.api.get(feed.path);

    expect(page.items).toHaveLength(500);
    expect(page.hasMore).toBe(hasMore);
  });

  test('returns each row once when 1,200 share one updatedAt', async () => {
    const rows = await feed.insertRows(1200);

    const { items } = await readFeedToEnd(staff, feed.path);

    expect(listSortedIds(items)).toEqual(listSortedIds(rows));
  });

  test('returns no rows and the same cursor when nothing has changed', async () => {
    await feed.insertRows(3);
    const { cursor } = await readFeedToEnd(staff, feed.path);

    expect(await readFeedToEnd(staff, feed.path, cursor)).toEqual({ items: [], cursor });
  });

  test('returns only the rows that changed after the cursor', async () => {
    const rows = await feed.insertRows(3);
    const { cursor } = await readFeedToEnd(staff, feed.path);
    await feed.updateRow(rows[1]);

    const { items } = await readFeedToEnd(staff, feed.path, cursor);

    expect(listSortedIds(items)).toEqual([rows[1].id]);
  });

  test('resumes from the cursor of an empty feed', async () => {
    const { cursor } = await readFeedToEnd(staff, feed.path);
    const rows = await feed.insertRows(2);

    const { items } = await readFeedToEnd(staff, feed.path, cursor);

    expect(listSortedIds(items)).toEqual(listSortedIds(rows));
  });

  test('misses no version while eight writers insert batches and update rows', async () => {
    async function runWriter() {
      for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
        const rows = await feed.insertRows(40);
        for (const row of rows.slice(0, 4)) {
          await feed.updateRow(row);
        }
      }
    }
    let isWriting = true;
    const writers = Promise.all(Array.from({ length: 8 }, runWriter)).finally(
      () => (isWriting = false),
    );

    const receivedRows = [];
    let changes = { cursor: undefined };
    while (isWriting) {
      changes = await readFeedToEnd(staff, feed.path, changes.cursor);
      receivedRows.push(...changes.items);
    }
    await writers;
    receivedRows.push(...(await readFeedToEnd(staff, feed.path, changes.cursor)).items);

    const { rows: storedRows } = await server.pool.query(
      `SELECT id, updated_at AS "updatedAt" FROM ${table} WHERE tenant_id = $1`,
      [staff.tenantId],
    );
    expect(storedRows).toHaveLength(1600);
    expect(getVersions(receivedRows)).toEqual(getVersions(storedRows));
  });

  test.each(['yesterday', '0000-01-01T00:00:00.000Z', '2027-01-08T00:00:00.000+23:59'])(
    'returns 400 for a cursor with the time %s',
    async time => {
      const cursor = Buffer.from(`${time} ${staff.tenantId}`).toString('base64url');

      const response = await staff.api.get(feed.path).query({ cursor });

      expect(response.body).toMatchObject({ code: 'validation_failed', field: 'cursor' });
    },
  );
});
