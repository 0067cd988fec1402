import type {
  Contact,
  Event,
  Invoice,
  Note,
  RaffleDraw,
  Registration,
  StaffUser,
  Task,
  Tenant,
  Transaction,
} from '../../src/Api/generated';
import type { CardPayment } from './card-payments';
import { RouteError } from './routing';

const CHANGE_FEED_PAGE_SIZE = 500;

export type StoredEvent = Omit<Event, 'registeredCount' | 'checkedInCount'>;

/** One tenant's data. Each list is in insertion order. */
export interface TenantRecords {
  tenant: Tenant;
  staffUsers: StaffUser[];
  contacts: Contact[];
  notes: Note[];
  tasks: Task[];
  invoices: Invoice[];
  transactions: Transaction[];
  payments: CardPayment[];
  events: StoredEvent[];
  registrations: Registration[];
  raffleDraws: RaffleDraw[];
  sentReceipts: { transactionId: string; email: string }[];
  lastWriteTimeMs: number;
}

export function createTenantRecords(tenant: Tenant): TenantRecords {
  return {
    tenant,
    staffUsers: [],
    contacts: [],
    notes: [],
    tasks: [],
    invoices: [],
    transactions: [],
    payments: [],
    events: [],
    registrations: [],
    raffleDraws: [],
    sentReceipts: [],
    lastWriteTimeMs: 0,
  };
}

/** Returns an `updatedAt` that is later than every previous one, as the server's tenant clock does. */
export function advanceClock(records: TenantRecords): string {
  records.lastWriteTimeMs = Math.max(records.lastWriteTimeMs + 1, Date.now());
  return new Date(records.lastWriteTimeMs).toISOString();
}

/** Returns the time `elapsedMs` ago. */
export function getActionTime(elapsedMs = 0): string {
  return new Date(Date.now() - elapsedMs).toISOString();
}

export function getRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const record = items.find(item => item.id === id);
  if (record === undefined) {
    throw new RouteError(404, 'not_found');
  }
  return record;
}

export function insertRecord<Item extends { id: string }>(items: Item[], record: Item): Item {
  if (items.some(item => item.id === record.id)) {
    throw new RouteError(409, 'duplicate_id');
  }
  items.push(record);
  return record;
}

/** Replaces the record with a changed copy, so that a test's reference keeps its old values. */
export function updateRecord<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item {
  const record = getRecord(items, id);
  const updatedRecord = { ...record, ...changes };
  items[items.indexOf(record)] = updatedRecord;
  return updatedRecord;
}

/** The cursor is the `updatedAt` of the last item, which `advanceClock` makes unique. */
export function readChangeFeed<Item extends { updatedAt: string }>(
  allItems: Item[],
  cursor = new Date(0).toISOString(),
): { items: Item[]; cursor: string; hasMore: boolean } {
  const changedItems = allItems
    .filter(item => item.updatedAt > cursor)
    .sort((left, right) => left.updatedAt.localeCompare(right.updatedAt));
  const items = changedItems.slice(0, CHANGE_FEED_PAGE_SIZE);
  return {
    items,
    cursor: items.at(-1)?.updatedAt ?? cursor,
    hasMore: changedItems.length > items.length,
  };
}

export function sortNewestFirst<Item extends { createdAt: string }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => right.createdAt.localeCompare(left.createdAt));
}
