/** A secret store over a plain object. */
export const secretsIn = (secrets: Record<string, string>) => ({
  get: async (key: string) => secrets[key] ?? null,
  set: async (key: string, value: string) => void (secrets[key] = value),
  remove: async (key: string) => void delete secrets[key],
});
