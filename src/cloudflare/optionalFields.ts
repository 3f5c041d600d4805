import { z } from 'zod';

/** Parses a missing, null or empty string to undefined. */
export const optionalString = z
  .string()
  .nullish()
  .transform(value => value || undefined);

/** Parses a missing or null number to undefined. */
export const optionalNumber = z
  .number()
  .nullish()
  .transform(value => value ?? undefined);

/** Returns a schema that parses a missing or null array to an empty one. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}
