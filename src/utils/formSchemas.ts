import { z } from 'zod';

/** Reads a blank input as null, and any other with `schema`. */
export function allowBlank(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
