import {
  completeDownload,
  type DownloadName,
  getDownloadState,
  saveDownloadCursor,
} from '../Storage/downloads';
import { type RecordsByTable, saveRecords } from '../Storage/save-records';
import { type SyncContext, updateCache } from './cache-updates';

type FeedTable = 'contacts' | 'registrations';

interface FeedPage<Table extends FeedTable> {
  items: NonNullable<RecordsByTable[Table]>;
  cursor: string;
  hasMore: boolean;
}

interface ChangeFeed<Table extends FeedTable> {
  name: DownloadName;
  table: Table;
  fetchPage: (query: { cursor?: string }) => Promise<{ data: FeedPage<Table> }>;
  /** Called after each page but the last, with the count of records downloaded so far. */
  onProgress?: (recordCount: number) => void;
}

/** Downloads from the stored cursor to the end. A page and its cursor are saved atomically. */
export async function downloadChangeFeed<Table extends FeedTable>(
  context: SyncContext,
  { name, table, fetchPage, onProgress }: ChangeFeed<Table>,
): Promise<void> {
  let recordCount = 0;
  for (;;) {
    const { cursor } = await getDownloadState(context.database, name);
    const { data: page } = await fetchPage({ cursor: cursor ?? undefined });
    await updateCache(context, async transaction => {
      const changedTables = await saveRecords(transaction, { [table]: page.items });
      // During the request, another download may have advanced the cursor or deleted its records.
      if ((await getDownloadState(transaction, name)).cursor !== cursor) {
        return changedTables;
      }
      await saveDownloadCursor(transaction, name, page.cursor);
      const isFirstCompletion = !page.hasMore && (await completeDownload(transaction, name));
      return isFirstCompletion ? [table] : changedTables;
    });
    if (!page.hasMore) {
      return;
    }
    recordCount += page.items.length;
    onProgress?.(recordCount);
  }
}
