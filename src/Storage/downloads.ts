import type { SqlExecutor } from '../Services/sqlite';

/** `all` is a full sync; the suffixes are an event id and a contact id. */
export type DownloadName = 'all' | 'contacts' | `registrations/${string}` | `contacts/${string}`;

interface DownloadState {
  /** Where a change feed resumes. */
  cursor: string | null;
  /** When the download last reached its end; null if it never has. */
  completedAt: string | null;
}

export async function getDownloadState(
  executor: SqlExecutor,
  name: DownloadName,
): Promise<DownloadState> {
  const [state] = await executor.execute<DownloadState>(
    'SELECT cursor, completed_at AS completedAt FROM downloads WHERE name = ?',
    [name],
  );
  return state ?? { cursor: null, completedAt: null };
}

export async function saveDownloadCursor(
  executor: SqlExecutor,
  name: DownloadName,
  cursor: string,
): Promise<void> {
  await executor.execute(
    `INSERT INTO downloads (name, cursor) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET cursor = excluded.cursor`,
    [name, cursor],
  );
}

/** Sets `completedAt` to the current time. Returns whether this is the first completion. */
export async function completeDownload(
  executor: SqlExecutor,
  name: DownloadName,
): Promise<boolean> {
  const { completedAt } = await getDownloadState(executor, name);
  await executor.execute(
    `INSERT INTO downloads (name, completed_at) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET completed_at = excluded.completed_at`,
    [name, new Date().toISOString()],
  );
  return completedAt === null;
}
