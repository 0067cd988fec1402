import { z } from 'zod';

const MAX_ELAPSED_MS = 100 * 365 * 24 * 60 * 60 * 1000;

// The patterns below reach the app through openapi.json, which carries no regular expression flags.
// They use \x escapes because the app's generator turns a \u escape into the raw character.
// eslint-disable-next-line no-control-regex -- matches a character that cleanText keeps
const VISIBLE_CHARACTER_PATTERN = /[^\s\x00-\x1f\x7f-\x9f]/;
// \d and \D never match the same character, so matching takes linear time.
const PHONE_PATTERN = /^\D*(\d\D*){7,15}$/;

/**
 * Trims `text`, removes control characters other than white space, and replaces lone surrogates.
 * They arrive invisibly in pasted text, and PostgreSQL rejects some of them.
 */
function cleanText(text: string): string {
  return text
    .replace(/[^\P{Control}\s]/gu, '')
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .trim();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1).regex(VISIBLE_CHARACTER_PATTERN);
}

/** Accepts what `schema` accepts, and null. Blank text parses to null. */
export function createNullableSchema(schema: z.ZodType<string>): z.ZodType<string | null> {
  return z.preprocess(
    value => (typeof value === 'string' ? cleanText(value) || null : value),
    schema.nullable(),
  );
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema) });
}

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

// ISO 8601 has a year 0, which PostgreSQL rejects.
export const dateSchema = z.iso.date().refine(date => date >= '0001', 'Year must be at least 1');

/** Pass a parsed value to PostgreSQL as a Date: it rejects some ISO 8601 offsets and fractions. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const emailSchema = createTextSchema(254).check(z.email());

export const phoneSchema = createTextSchema(40).regex(PHONE_PATTERN, 'Expected 7 to 15 digits');

export const elapsedMsSchema = z
  .number()
  .min(0)
  .max(MAX_ELAPSED_MS)
  .describe('Milliseconds between the action on the phone and this request');
