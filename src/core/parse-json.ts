import type * as z from 'zod/mini';

/** The value that `text` holds, or `undefined` when it is not JSON that fits the schema. */
export function parseJson<T>(schema: z.ZodMiniType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
