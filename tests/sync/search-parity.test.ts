import fc from 'fast-check';

import * as Api from '../../src/Api/generated';
import { formatContactName } from '../../src/Formatting/names';
import { cleanQuery } from '../../src/Storage/search-text';
import { createServerTenant } from '../support/server-tenant';
import { createServerPhone } from '../support/test-phones';
import { SEARCH_CASES, SEARCH_CONTACTS } from './search-cases';
import { startPhone } from './simulated-phone';

const SEED = 20270108;

/** Each normalization rule applies to some of these characters. */
const characterArbitrary = fc.constantFrom(
  ...`aAnNoO sS éÉñ\u0303øØßİıæŁςΣ ﬁＡ '’\`-–.()+ 015 %_\\ я東한🍣`,
);
const textArbitrary = fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 12 });
const contactArbitrary = fc.record({
  firstName: textArbitrary,
  lastName: textArbitrary.filter(text => text.trim() !== ''),
  company: textArbitrary,
  phone: fc.constantFrom('(555) 010-0151', '+1 501.110.5550', '1 555 010 0101', '+44 15 5501 0151'),
});
const RANDOM_CONTACTS = fc.sample(contactArbitrary, { seed: SEED, numRuns: 50 });

async function searchServer({ client }, q) {
  return (await Api.searchContacts({ client, query: { q } })).data.items;
}

async function startPhoneWithContacts(fieldSets) {
  const tenant = await createServerTenant();
  await tenant.addContacts(fieldSets);
  return { tenant, phone: await startPhone(createServerPhone(), tenant.credentials) };
}

describe("the server answers the cache's search cases", () => {
  let tenant;

  beforeAll(async () => {
    tenant = await createServerTenant();
    await tenant.addContacts(SEARCH_CONTACTS);
  });

  test.each(SEARCH_CASES)('%j finds %j', async (query, expectedNames) => {
    expect((await searchServer(tenant, query)).map(formatContactName)).toEqual(expectedNames);
  });
});

test('the server and the cache return the same first page for any query', async () => {
  const { tenant, phone } = await startPhoneWithContacts([...RANDOM_CONTACTS, ...RANDOM_CONTACTS]);
  const queryArbitrary = fc.string({ unit: characterArbitrary, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      expect(await phone.searchContacts(query)).toEqual(
        await searchServer(tenant, cleanQuery(query)),
      );
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a contact created offline has the search text that the server later gives it', async () => {
  const tenant = await createServerTenant();
  const phone = await startPhone(createServerPhone(), tenant.credentials);
  phone.network.setCondition('offline');
  for (const fields of RANDOM_CONTACTS) {
    await phone.createContact(fields);
  }
  const pendingContacts = await phone.searchContacts('');

  await phone.reconnectNetwork();

  const expectedContacts = pendingContacts.map(({ id, searchText }) => ({ id, searchText }));
  expect(await searchServer(tenant, '')).toMatchObject(expectedContacts);
});
