import { randomUUID } from 'node:crypto';
import { queryRow, queryRows, type Queryable } from '../database/queries.js';
import { getActionTime, type TenantWrite } from '../database/tenant-write.js';
import { selectStaffName } from '../tenants/tenant-queries.js';
import type { NewNote, Note } from './note-schemas.js';

const NOTE_COLUMNS = `
  id, contact_id AS "contactId", author_id AS "authorId", body, created_at AS "createdAt",
  ${selectStaffName('notes', 'author_id')} AS "authorName"`;

export function listNotes(
  database: Queryable,
  tenantId: string,
  contactId: string,
): Promise<Note[]> {
  return queryRows(
    database,
    `SELECT ${NOTE_COLUMNS} FROM notes
     WHERE tenant_id = $1 AND contact_id = $2
     ORDER BY created_at DESC, id`,
    [tenantId, contactId],
  );
}

export function insertNote(write: TenantWrite, authorId: string, note: NewNote): Promise<Note> {
  const { id = randomUUID(), contactId, body, elapsedMs } = note;
  return queryRow(
    write.client,
    `INSERT INTO notes (tenant_id, id, contact_id, author_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${NOTE_COLUMNS}`,
    [write.tenantId, id, contactId, authorId, body, getActionTime(write, elapsedMs)],
  );
}
