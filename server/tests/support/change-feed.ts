/** Follows the change feed at `path` from `cursor` to its end. Returns `{ items, cursor }`. */
export async function readFeedToEnd(staff, path, cursor = undefined) {
  const items = [];
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = (await staff.api.get(path).query({ cursor: page.cursor }).expect(200)).body;
    items.push(...page.items);
  }
  return { items, cursor: page.cursor };
}
