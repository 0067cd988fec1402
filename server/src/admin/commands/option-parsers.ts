import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { createRequiredTextSchema } from '../../http/field-schemas.js';

/** Returns a parser for commander, which adds the option's name and value to the message. */
export function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    }
    return result.data;
  };
}

export const parseTextOption = createOptionParser(createRequiredTextSchema(254));
