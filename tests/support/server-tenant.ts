import axios from 'axios';

import * as Api from '../../src/Api/generated';
import { type Client, createClient } from '../../src/Api/generated/client';
import { getRealServer } from './real-server';
import type { EventFields } from './record-factories';

interface ServerSession extends Api.Session {
  credentials: Api.Credentials;
  /** Sends the access token. Pass it to the generated calls, which then throw on an error status. */
  client: Client;
}

async function postToControlServer(path: string, body: object) {
  const { data } = await axios.post(getRealServer().controlUrl + path, body);
  return data;
}

async function signInToServer(username: string): Promise<ServerSession> {
  const { apiUrl, password } = getRealServer();
  const credentials = { username, password };
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  const { data: session } = await Api.signIn({ client, body: credentials });
  client.setConfig({ auth: session.accessToken });
  return { ...session, credentials, client };
}

export type ServerTenant = Awaited<ReturnType<typeof createServerTenant>>;

/**
 * Inserts a tenant into the real server's database, with payments enabled unless `tenantFields`
 * disables them. Returns the session of its staff user Dana Whitfield, with methods that call the
 * server's factories. Those resolve to the inserted columns, which include `id` and `updatedAt`.
 */
export async function createServerTenant(tenantFields: Partial<Api.Tenant> = {}) {
  const staff = await postToControlServer('/tenants', {
    tenantFields: { tokenUrl: getRealServer().tokenUrl, ...tenantFields },
    staffFields: { displayName: 'Dana Whitfield' },
  });
  const firstTicketTypesByEventId = new Map<string, Api.TicketType>();

  function callFactory(name: string, ...args: unknown[]) {
    return postToControlServer(`/factories/${name}`, { staff, args });
  }

  /** `ticketTypeId` defaults to the event's first ticket type. */
  function addRegistrations(eventId: string, fieldSets: Partial<Api.Registration>[]) {
    return callFactory('insertRegistrations', firstTicketTypesByEventId.get(eventId), fieldSets);
  }

  return {
    ...(await signInToServer(staff.username)),

    async signInColleague(displayName = 'Chris Wu') {
      const { username } = await callFactory('insertStaffUser', { displayName });
      return signInToServer(username);
    },

    addContact: (fields: Partial<Api.Contact> = {}) => callFactory('insertContact', fields),

    addContacts: (fieldSets: Partial<Api.Contact>[]) => callFactory('insertContacts', fieldSets),

    addInvoice: ({ paidCents = 0, ...fields }: Partial<Api.Invoice> = {}) =>
      callFactory('insertInvoice', { ...fields, importedPaidCents: paidCents }),

    /** By default the event starts now and has one free ticket type. */
    async addEvent({ ticketTypes: ticketTypeFieldSets = [{}], ...fields }: EventFields = {}) {
      const event = await callFactory('insertEvent', fields);
      const ticketTypes = await Promise.all(
        ticketTypeFieldSets.map(ticketTypeFields =>
          callFactory('insertTicketType', { eventId: event.id, ...ticketTypeFields }),
        ),
      );
      firstTicketTypesByEventId.set(event.id, ticketTypes[0]);
      return { ...event, ticketTypes };
    },

    addRegistrations,

    async addRegistration(fields: Partial<Api.Registration> & { eventId: string }) {
      const [registration] = await addRegistrations(fields.eventId, [fields]);
      return registration;
    },

    countRows: (table: string): Promise<number> => callFactory('countRows', table),
  };
}
