const INCREMENT_REGISTRATION_COUNT = `
  INSERT INTO registration_counts (event_id, status, row_count) VALUES (new.event_id, new.status, 1)
  ON CONFLICT DO UPDATE SET row_count = row_count + 1;`;

const DECREMENT_REGISTRATION_COUNT = `
  UPDATE registration_counts SET row_count = row_count - 1
  WHERE event_id = old.event_id AND status = old.status;`;

/**
 * The statements of each schema version; `PRAGMA user_version` counts the versions applied. Append
 * a version to change the schema, and never edit a released one.
 *
 * A `record` column holds the whole record as JSON. Generated columns expose the fields that SQL needs.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE profile (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      record TEXT NOT NULL
    )`,

    `CREATE TABLE contacts (
      id TEXT PRIMARY KEY,
      search_text TEXT NOT NULL AS (record ->> 'searchText') STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX contacts_search_index ON contacts (search_text, id)',
    'CREATE TABLE contact_words (word TEXT PRIMARY KEY) WITHOUT ROWID',
    'CREATE INDEX contact_words_suffix_index ON contact_words (substr(word, -2))',
    `CREATE TABLE recent_contacts (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      contact_id TEXT NOT NULL UNIQUE
    )`,

    `CREATE TABLE notes (
      id TEXT PRIMARY KEY,
      contact_id TEXT NOT NULL AS (record ->> 'contactId') STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX notes_contact_index ON notes (contact_id)',

    `CREATE TABLE tasks (
      id TEXT PRIMARY KEY,
      record TEXT NOT NULL
    )`,

    `CREATE TABLE invoices (
      id TEXT PRIMARY KEY,
      contact_id TEXT NOT NULL AS (record ->> 'contactId') STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX invoices_contact_index ON invoices (contact_id)',

    `CREATE TABLE transactions (
      id TEXT PRIMARY KEY,
      contact_id TEXT AS (record ->> 'contactId') STORED,
      created_at TEXT NOT NULL AS (record ->> 'createdAt') STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX transactions_contact_index ON transactions (contact_id)',
    'CREATE INDEX transactions_time_index ON transactions (created_at)',

    `CREATE TABLE events (
      id TEXT PRIMARY KEY,
      starts_at TEXT NOT NULL AS (record ->> 'startsAt') STORED,
      record TEXT NOT NULL
    )`,

    `CREATE TABLE registrations (
      id TEXT PRIMARY KEY,
      event_id TEXT NOT NULL AS (record ->> 'eventId') STORED,
      qr_code TEXT NOT NULL AS (record ->> 'qrCode') STORED,
      status TEXT NOT NULL AS (record ->> 'status') STORED,
      search_text TEXT NOT NULL AS (record ->> 'searchText') STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX registrations_code_index ON registrations (event_id, qr_code)',
    'CREATE INDEX registrations_status_index ON registrations (event_id, status)',
    'CREATE INDEX registrations_search_index ON registrations (event_id, search_text, id)',

    // Triggers maintain the counts, so that reading them takes the same time for any event size.
    `CREATE TABLE registration_counts (
      event_id TEXT NOT NULL,
      status TEXT NOT NULL,
      row_count INTEGER NOT NULL,
      PRIMARY KEY (event_id, status)
    ) WITHOUT ROWID`,
    `CREATE TRIGGER registrations_insert AFTER INSERT ON registrations
     BEGIN ${INCREMENT_REGISTRATION_COUNT} END`,
    `CREATE TRIGGER registrations_update AFTER UPDATE ON registrations
     BEGIN ${DECREMENT_REGISTRATION_COUNT} ${INCREMENT_REGISTRATION_COUNT} END`,
    `CREATE TRIGGER registrations_delete AFTER DELETE ON registrations
     BEGIN ${DECREMENT_REGISTRATION_COUNT} END`,

    `CREATE TABLE raffle_draws (
      id TEXT PRIMARY KEY,
      event_id TEXT NOT NULL AS (record ->> 'eventId') STORED,
      record TEXT NOT NULL
    )`,

    `CREATE TABLE downloads (
      name TEXT PRIMARY KEY,
      cursor TEXT,
      completed_at TEXT
    )`,

    `CREATE TABLE pending_actions (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      status TEXT NOT NULL,
      kind TEXT NOT NULL AS (record ->> 'kind') STORED,
      event_id TEXT AS (record ->> '$.payload.eventId') STORED,
      -- The registration that the action writes. A draw only refers to one.
      registration_id TEXT
        AS (iif(kind = 'raffleDraw', NULL, record ->> '$.payload.registrationId')) STORED,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX pending_actions_registration_index ON pending_actions (registration_id)',

    `CREATE TABLE notices (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      record TEXT NOT NULL
    )`,

    `CREATE TABLE unfinished_payments (
      id TEXT PRIMARY KEY,
      record TEXT NOT NULL
    )`,

    `CREATE TABLE remembered_reader (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      serial_number TEXT NOT NULL,
      model_name TEXT NOT NULL
    )`,
  ],
];
