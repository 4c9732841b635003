import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Throws with the name of each setting that is missing or wrong, and never with its value. An empty one counts as unset. */
export function readEnvironment<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `Setting ${String(path[0])}: ${message}`).join('\n'));
}
