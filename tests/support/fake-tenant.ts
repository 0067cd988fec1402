import { FAKE_BACKEND_PASSWORD } from '../../dev/fake-backend/fake-auth';
import {
  advanceClock,
  createTenantRecords,
  getRecord,
  insertRecord,
  type TenantRecords,
  updateRecord,
} from '../../dev/fake-backend/tenant-records';
import { updateContactBalance } from '../../dev/fake-backend/transactions';
import type * as Api from '../../src/Api/generated';
import * as factories from './record-factories';

/** Arranges one tenant's records on the fake backend. Every field of a record has a default. */
export class TestTenant {
  readonly records: TenantRecords;
  readonly staffUser: Api.StaffUser;
  readonly credentials: Api.Credentials;

  constructor(tenant: Api.Tenant) {
    this.records = createTenantRecords(tenant);
    this.staffUser = this.addStaffUser();
    this.credentials = this.getCredentials(this.staffUser);
  }

  getCredentials(staffUser: Api.StaffUser): Api.Credentials {
    return { username: staffUser.authSubject, password: FAKE_BACKEND_PASSWORD };
  }

  addStaffUser(fields: Partial<Api.StaffUser> = {}): Api.StaffUser {
    const staffUser = factories.buildStaffUser({ tenantId: this.records.tenant.id, ...fields });
    return insertRecord(this.records.staffUsers, staffUser);
  }

  addContact(fields: Partial<Api.Contact> = {}): Api.Contact {
    const contact = factories.buildContact({ tenantId: this.records.tenant.id, ...fields });
    return insertRecord(this.records.contacts, this.addWriteTime(contact));
  }

  addNote(fields: Partial<Api.Note>): Api.Note {
    const note = factories.buildNote(fields, this.getStaffUser(fields.authorId));
    return insertRecord(this.records.notes, note);
  }

  addTask(fields: Partial<Api.Task> = {}): Api.Task {
    const task = factories.buildTask(fields, this.staffUser);
    return insertRecord(this.records.tasks, this.addWriteTime(task));
  }

  addInvoice(fields: Partial<Api.Invoice> & { contactId: string }): Api.Invoice {
    const invoice = insertRecord(
      this.records.invoices,
      this.addWriteTime(factories.buildInvoice(fields)),
    );
    updateContactBalance(this.records, invoice.contactId);
    return invoice;
  }

  addTransaction(fields: Partial<Api.Transaction> = {}): Api.Transaction {
    const transaction = factories.buildTransaction(fields, this.getStaffUser(fields.createdBy));
    return insertRecord(this.records.transactions, this.addWriteTime(transaction));
  }

  addEvent(fields: factories.EventFields = {}): Api.Event {
    const event = factories.buildEvent({ tenantId: this.records.tenant.id, ...fields });
    insertRecord(this.records.events, event);
    return event;
  }

  /** `ticketTypeId` defaults to the event's first ticket type. */
  addRegistration(fields: Partial<Api.Registration> & { eventId: string }): Api.Registration {
    const [ticketType] = getRecord(this.records.events, fields.eventId).ticketTypes;
    const registration = factories.buildRegistration(
      { ticketTypeId: ticketType.id, ...fields },
      this.getStaffUser(fields.checkedInBy),
    );
    return insertRecord(this.records.registrations, this.addWriteTime(registration));
  }

  addRaffleDraw(fields: Partial<Api.RaffleDraw>): Api.RaffleDraw {
    return insertRecord(
      this.records.raffleDraws,
      factories.buildRaffleDraw(fields, this.staffUser),
    );
  }

  updateContact(id: string, changes: Partial<Api.Contact>): Api.Contact {
    const contact = factories.buildContact({ ...getRecord(this.records.contacts, id), ...changes });
    return updateRecord(this.records.contacts, id, this.addWriteTime(contact));
  }

  updateInvoice(id: string, changes: Partial<Api.Invoice>): Api.Invoice {
    const invoice = updateRecord(this.records.invoices, id, this.addWriteTime(changes));
    updateContactBalance(this.records, invoice.contactId);
    return invoice;
  }

  /** The check-in fields follow `changes.status` unless `changes` sets them. */
  updateRegistration(
    id: string,
    changes: Partial<Api.Registration> & { status: Api.RegistrationStatus },
  ): Api.Registration {
    const { checkInId, checkedInAt, checkedInBy, checkedInByName } = factories.buildRegistration(
      changes,
      this.getStaffUser(changes.checkedInBy),
    );
    const fields = { ...changes, checkInId, checkedInAt, checkedInBy, checkedInByName };
    return updateRecord(this.records.registrations, id, this.addWriteTime(fields));
  }

  private getStaffUser(id?: string | null): Api.StaffUser {
    return id ? getRecord(this.records.staffUsers, id) : this.staffUser;
  }

  private addWriteTime<Fields>(fields: Fields): Fields & { updatedAt: string } {
    return { ...fields, updatedAt: advanceClock(this.records) };
  }
}

/** Payments are enabled unless `fields` disables them. */
export function createTestTenant(fields?: Partial<Api.Tenant>): TestTenant {
  return new TestTenant(factories.buildTenant(fields));
}
