import { BLANK_CONTACT_FIELDS } from '../../dev/fake-backend/contact-routes';
import { createFakeBackend } from '../../dev/fake-backend/fake-backend';
import type { FakePhone } from '../../dev/services/fake-phone';
import type { Credentials } from '../../src/Api/generated';
import { contactApi } from '../../src/State/contact-endpoints';
import { queueApi } from '../../src/State/queue-endpoints';
import { getSession } from '../../src/State/session';
import { closeSession, restoreSession, signIn, signOut } from '../../src/State/session-thunks';
import { type AppStore, createStore } from '../../src/State/store';
import { taskApi } from '../../src/State/task-endpoints';
import type { ContactFields, TaskFields } from '../../src/Storage/pending-action';
import { downloadContactRecord } from '../../src/Sync/contact-downloads';
import { createTestTenant, type TestTenant } from '../support/fake-tenant';
import { createFakeBackendPhone } from '../support/test-phones';

/** Query options that read SQLite once, whatever RTK Query has cached. */
export const READ_ONCE = { subscribe: false, forceRefetch: true };

const runningPhones = new Set<SimulatedPhone>();

afterEach(() => {
  runningPhones.forEach(phone => phone.killApp());
});

/** The app without its screens: the real store, queue and cache on a phone made of stand-ins. */
export class SimulatedPhone {
  store: AppStore;

  constructor(readonly services: FakePhone) {
    this.store = createStore(services);
    runningPhones.add(this);
  }

  get network() {
    return this.services.network;
  }

  /** Throws while signed out. */
  get session() {
    return this.store.dispatch((_dispatch, _getState, extra) => getSession(extra));
  }

  get state() {
    return this.store.getState();
  }

  /** Resolves to the sign-in failure, or to null once the first sync has ended. */
  async signIn(credentials: Credentials) {
    const failure = await this.store.dispatch(signIn(credentials));
    await this.waitForSync();
    return failure;
  }

  signOut() {
    return this.store.dispatch(signOut());
  }

  /** Ends the app as the operating system does: only what SQLite has committed survives. */
  killApp() {
    this.services.sqlite.killConnections();
    void this.store.dispatch(closeSession());
    runningPhones.delete(this);
  }

  /** Kills and launches the app. Resolves when the first screen would show, before any sync. */
  async restartApp() {
    this.killApp();
    this.store = createStore(this.services);
    runningPhones.add(this);
    await this.store.dispatch(restoreSession());
  }

  /** Waits for a sync that the app has started by itself. */
  async waitForSync() {
    // A sync that was just requested starts in a microtask.
    await Promise.resolve();
    while (this.state.sync.isSyncing) {
      await new Promise<void>(resolve => {
        const unsubscribe = this.store.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }

  syncNow() {
    return this.session.syncScheduler.syncNow();
  }

  /** Leaves airplane mode and waits for the sync that follows. */
  reconnectNetwork() {
    this.network.setCondition('online');
    return this.waitForSync();
  }

  createContact(fields: Partial<ContactFields>) {
    const { initiate } = contactApi.endpoints.createContact;
    return this.store.dispatch(initiate({ ...BLANK_CONTACT_FIELDS, ...fields })).unwrap();
  }

  /** Resolves to the contact as the user saw it before the edit. */
  async editContact(contactId: string, values: Partial<ContactFields>) {
    const original = await this.readContact(contactId);
    const { initiate } = contactApi.endpoints.editContact;
    await this.store.dispatch(initiate({ original, values })).unwrap();
    return original;
  }

  addNote(contactId: string, body: string) {
    return this.store.dispatch(contactApi.endpoints.addNote.initiate({ contactId, body })).unwrap();
  }

  createTask(fields: Partial<TaskFields> & { title: string }) {
    const task = { dueDate: null, contactId: null, done: false, ...fields };
    return this.store.dispatch(taskApi.endpoints.createTask.initiate(task)).unwrap();
  }

  updateTask(taskId: string, changes: Partial<TaskFields>) {
    return this.store.dispatch(taskApi.endpoints.updateTask.initiate({ taskId, changes })).unwrap();
  }

  resolveConflict(actionId: string, field: keyof ContactFields, choice: 'local' | 'server') {
    const { initiate } = queueApi.endpoints.resolveConflict;
    return this.store.dispatch(initiate({ actionId, field, choice })).unwrap();
  }

  /** Downloads the contact's record, as its screen does, and resolves to it. */
  async openContact(contactId: string) {
    await downloadContactRecord(this.session, contactId);
    return this.readContactRecord(contactId);
  }

  readContact(contactId: string) {
    const { initiate } = contactApi.endpoints.getContact;
    return this.store.dispatch(initiate(contactId, READ_ONCE)).unwrap();
  }

  readContactRecord(contactId: string) {
    const { initiate } = contactApi.endpoints.getContactRecord;
    return this.store.dispatch(initiate(contactId, READ_ONCE)).unwrap();
  }

  /** Resolves to the first page of cached matches. */
  async searchContacts(query: string) {
    const { initiate } = contactApi.endpoints.searchContacts;
    const { pages } = await this.store.dispatch(initiate(query, READ_ONCE)).unwrap();
    return pages.flat();
  }

  readTasks() {
    return this.store.dispatch(taskApi.endpoints.getTasks.initiate(undefined, READ_ONCE)).unwrap();
  }

  /** Resolves to the entries that the Sync screen lists. */
  readPendingActions() {
    const { initiate } = queueApi.endpoints.getPendingActions;
    return this.store.dispatch(initiate(undefined, READ_ONCE)).unwrap();
  }

  readNotices() {
    const { initiate } = queueApi.endpoints.getNotices;
    return this.store.dispatch(initiate(undefined, READ_ONCE)).unwrap();
  }
}

/** Returns a phone that is signed in with `credentials` and has finished its first sync. */
export async function startPhone(services: FakePhone, credentials: Credentials) {
  const phone = new SimulatedPhone(services);
  const failure = await phone.signIn(credentials);
  if (failure !== null) {
    throw new Error(`Sign-in as ${credentials.username} failed with ${failure}`);
  }
  return phone;
}

/** Serves `tenant` from a fake backend, and starts a phone for its first staff user. */
export async function startPhoneOnFakeBackend(tenant: TestTenant = createTestTenant()) {
  const backend = createFakeBackend(tenant.records);
  const phone = await startPhone(createFakeBackendPhone(backend), tenant.credentials);
  return { phone, tenant, backend };
}

/** As `startPhoneOnFakeBackend`, for a tenant with one contact, Ana Ruiz. */
export async function startPhoneWithContact(fields?: Partial<ContactFields>) {
  const tenant = createTestTenant();
  const contact = tenant.addContact(fields);
  return { ...(await startPhoneOnFakeBackend(tenant)), contact };
}

/** Returns a phone in airplane mode that has cached one contact for each of `fieldSets`. */
export async function startOfflinePhone(fieldSets: Partial<ContactFields>[] = []) {
  const tenant = createTestTenant();
  const contacts = fieldSets.map(fields => tenant.addContact(fields));
  const { phone } = await startPhoneOnFakeBackend(tenant);
  phone.network.setCondition('offline');
  return { phone, tenant, contacts };
}
