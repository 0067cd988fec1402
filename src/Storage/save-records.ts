import type {
  Contact,
  Event,
  Invoice,
  Note,
  RaffleDraw,
  Registration,
  Task,
  Transaction,
} from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { RECORD_TABLES, type RecordTable, upsertRecords } from './cached-records';
import { insertContactWords } from './contact-words';
import { buildRegistrationSearchText } from './search-text';

export interface RecordsByTable {
  contacts?: Contact[];
  notes?: Note[];
  tasks?: Task[];
  invoices?: Invoice[];
  transactions?: Transaction[];
  events?: Event[];
  registrations?: Registration[];
  raffle_draws?: RaffleDraw[];
}

/** Caches the server's records with their search data. Returns the tables that changed. */
export async function saveRecords(
  transaction: SqlExecutor,
  records: RecordsByTable,
): Promise<RecordTable[]> {
  const searchableRecords = {
    ...records,
    registrations: records.registrations?.map(registration => ({
      ...registration,
      searchText: buildRegistrationSearchText(registration),
    })),
  };
  const changedTables: RecordTable[] = [];
  for (const table of RECORD_TABLES) {
    if (await upsertRecords(transaction, table, searchableRecords[table] ?? [])) {
      changedTables.push(table);
    }
  }
  if (changedTables.includes('contacts')) {
    await insertContactWords(transaction, records.contacts ?? []);
  }
  return changedTables;
}
