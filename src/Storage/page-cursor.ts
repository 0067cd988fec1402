export const PAGE_SIZE = 50;

/** The sort key of the last contact or attendee on the previous page. */
export interface PageCursor {
  searchText: string;
  id: string;
}

export const FIRST_PAGE_CURSOR: PageCursor = { searchText: '', id: '' };

/** Returns undefined if `page` is not full, and so is the last. */
export function getNextCursor(page: PageCursor[]): PageCursor | undefined {
  const lastRecord = page[PAGE_SIZE - 1];
  return lastRecord && { searchText: lastRecord.searchText, id: lastRecord.id };
}
