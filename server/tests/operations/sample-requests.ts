// One valid request per OpenAPI operation, for the tests that visit every operation.
import { DEV_PASSWORD } from '../../dev/membership-system.js';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { operations } from '../../src/operations.js';
import { insertContact, insertInvoice, insertRegistration } from '../support/factories.js';
import { insertStaffAccount } from '../support/sign-in.js';
import { signInStaff } from '../support/test-server.js';

const { paths, components } = createOpenApiDocument(operations);

/** Each operation as `{ operationId, method, path, isPublic, fields }`. */
export const documentedOperations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    operationId: operation.operationId,
    method,
    path,
    isPublic: operation.security.length === 0,
    fields: listFields(operation),
  })),
);

/** Returns the path, query and body fields as `{ location, name, isRequired, schema }`. */
function listFields({ parameters = [], requestBody }) {
  const { properties = {}, required = [] } = resolveSchema(
    requestBody?.content['application/json'].schema ?? {},
  );
  return [
    ...parameters
      .filter(parameter => parameter.in !== 'header')
      .map(parameter => ({
        location: parameter.in,
        name: parameter.name,
        isRequired: parameter.required,
        schema: parameter.schema,
      })),
    ...Object.entries(properties).map(([name, schema]) => ({
      location: 'body',
      name,
      isRequired: required.includes(name),
      schema: resolveSchema(schema),
    })),
  ];
}

function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Signs in to a new tenant that has a record of every type. Returns `staff` with `records`. */
export async function signInToSampleTenant(server) {
  const staff = await signInStaff(server, await insertStaffAccount(server));
  async function createRecord(path, body) {
    return (await staff.api.post(path).send(body).expect(201)).body.id;
  }

  const { id: contactId } = await insertContact(staff);
  const { id: invoiceId } = await insertInvoice(staff, { contactId });
  const {
    id: attendeeId,
    eventId,
    ticketTypeId,
  } = await insertRegistration(staff, { status: 'checked_in' });
  await createRecord('/notes', { contactId, body: 'Visited' });
  await createRecord('/raffle-draws', { eventId, registrationId: attendeeId });
  const records = {
    contactId,
    invoiceId,
    eventId,
    ticketTypeId,
    attendeeId,
    registrationId: (await insertRegistration(staff, { eventId })).id,
    taskId: await createRecord('/tasks', { title: 'Call Ana' }),
    paymentId: await createRecord('/payments/intents', { amountCents: 500 }),
    transactionId: await createRecord('/transactions', {
      amountCents: 500,
      method: 'cash',
      contactId,
    }),
    contactUpdatedAt: (await staff.api.get(`/contacts/${contactId}`)).body.updatedAt,
  };
  return { ...staff, records };
}

/** Returns `{ path, query, body }`: the fields of a request that succeeds for `staff`. */
export function getSampleRequest({ operationId }, { records, username, refreshToken }) {
  const { contactId, eventId, registrationId, ticketTypeId, paymentId, transactionId } = records;
  const requests = {
    getHealth: {},
    signIn: { body: { username, password: DEV_PASSWORD } },
    refreshAccessToken: { body: { refreshToken } },
    signOut: { body: { refreshToken } },
    getProfile: {},
    searchContacts: {},
    listContactChanges: {},
    createContact: { body: { firstName: 'Ana', lastName: 'Ruiz' } },
    getContact: { path: { id: contactId } },
    updateContact: { path: { id: contactId }, body: { updatedAt: records.contactUpdatedAt } },
    listContactNotes: { path: { id: contactId } },
    listContactInvoices: { path: { id: contactId } },
    listContactTransactions: { path: { id: contactId } },
    createNote: { body: { contactId, body: 'Visited' } },
    listTasks: {},
    createTask: { body: { title: 'Call Ana' } },
    updateTask: { path: { id: records.taskId }, body: { done: true } },
    listEvents: {},
    listRegistrationChanges: { path: { id: eventId } },
    checkInRegistration: { path: { id: registrationId } },
    undoCheckIn: { path: { id: records.attendeeId } },
    createWalkUp: { path: { id: eventId }, body: { name: 'Marcus Lee', ticketTypeId } },
    listRaffleDraws: { path: { id: eventId } },
    createRaffleDraw: { body: { eventId, registrationId: records.attendeeId } },
    createConnectionToken: {},
    createPaymentIntent: { body: { amountCents: 500 } },
    confirmPayment: { body: { paymentId } },
    getPayment: { path: { id: paymentId } },
    cancelPayment: { path: { id: paymentId } },
    createTransaction: { body: { amountCents: 500, method: 'check' } },
    listTransactions: {
      query: { startTime: '2000-01-01T00:00:00Z', endTime: '2999-01-01T00:00:00Z' },
    },
    sendReceipt: { body: { transactionId, email: 'ana@bakery.example' } },
  };
  if (!(operationId in requests)) {
    throw new Error(`Add a sample request for the operation ${operationId}`);
  }
  return requests[operationId];
}

export function replaceField(request, { location, name }, value) {
  return { ...request, [location]: { ...request[location], [name]: value } };
}

/** `api` is a supertest client, with or without an access token. */
export function sendRequest(api, { method, path }, request) {
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(request.path[name]));
  return api[method](url)
    .query(request.query ?? {})
    .send(request.body);
}
