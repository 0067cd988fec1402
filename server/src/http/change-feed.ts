import { z } from 'zod';
import { createValidationError } from './errors.js';
import { idSchema } from './field-schemas.js';

const CHANGE_FEED_PAGE_SIZE = 500;

/** The sort key of a feed. Commits are ordered by `updatedAt`, so no row appears before a cursor. */
export interface FeedPosition {
  updatedAt: string;
  id: string;
}

interface ChangeFeed<Item> {
  items: Item[];
  cursor: string;
  hasMore: boolean;
}

const START_POSITION: FeedPosition = {
  updatedAt: '1970-01-01T00:00:00.000Z',
  id: '00000000-0000-0000-0000-000000000000',
};

const feedPositionSchema = z.object({
  updatedAt: z.iso.datetime({ precision: 3 }).refine(time => time >= START_POSITION.updatedAt),
  id: idSchema,
});

export const changeFeedQuerySchema = z.object({
  cursor: z.string().max(200).optional().describe('The cursor of the previous response'),
});

export function createChangeFeedSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<ChangeFeed<Item>> {
  return z.object({ items: z.array(itemSchema), cursor: z.string(), hasMore: z.boolean() });
}

/** Returns the page after `cursor`. `listRows` returns up to `limit` rows after a position. */
export async function readChangeFeed<Item extends FeedPosition>(
  cursor: string | undefined,
  listRows: (after: FeedPosition, limit: number) => Promise<Item[]>,
): Promise<ChangeFeed<Item>> {
  const position = cursor ? decodeCursor(cursor) : START_POSITION;
  const rows = await listRows(position, CHANGE_FEED_PAGE_SIZE + 1);
  const items = rows.slice(0, CHANGE_FEED_PAGE_SIZE);
  return {
    items,
    cursor: encodeCursor(items.at(-1) ?? position),
    hasMore: rows.length > items.length,
  };
}

function encodeCursor({ updatedAt, id }: FeedPosition): string {
  return Buffer.from(`${updatedAt} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): FeedPosition {
  const [updatedAt, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const result = feedPositionSchema.safeParse({ updatedAt, id });
  if (!result.success) {
    throw createValidationError('cursor', 'Expected the cursor of an earlier response');
  }
  return result.data;
}
