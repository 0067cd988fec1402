/**
 * Creates a predicate that accepts a key once, and again only after that key has not been
 * reported for `intervalMs`. Keys are independent of each other.
 */
export function createRepeatFilter(intervalMs: number): (key: string) => boolean {
  const lastReportTimes = new Map<string, number>();

  return key => {
    const now = Date.now();
    const lastReportTime = lastReportTimes.get(key);
    lastReportTimes.set(key, now);
    return lastReportTime === undefined || now - lastReportTime >= intervalMs;
  };
}
