import type { CheckInConflict } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';

export type CheckInRefusal = Pick<CheckInConflict, 'code' | 'registration'>;

/** A check-in that the phone accepted and the server later refused. */
export interface Notice extends CheckInRefusal {
  id: string;
  /** When the attendee was admitted on this phone. */
  createdAt: string;
}

/** Returns the notices, newest first. */
export function listNotices(executor: SqlExecutor): Promise<Notice[]> {
  return selectRecords(executor, 'notices', 'ORDER BY sequence DESC');
}

export async function insertNotice(executor: SqlExecutor, notice: Notice): Promise<void> {
  await executor.execute('INSERT INTO notices (id, record) VALUES (?, ?)', [
    notice.id,
    JSON.stringify(notice),
  ]);
}

export async function deleteNotice(executor: SqlExecutor, noticeId: string): Promise<void> {
  await executor.execute('DELETE FROM notices WHERE id = ?', [noticeId]);
}
