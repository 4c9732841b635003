import { isDeepStrictEqual } from 'node:util';

/** An edit as the audit log keeps it: each field of `after` that differs, with both of its values. */
export function changesBetween<Fields extends object>(before: NoInfer<Fields>, after: Fields): { changes: Record<string, unknown> } {
  const changed = (Object.keys(after) as (keyof Fields)[]).filter(name => !isDeepStrictEqual(before[name], after[name]));
  return { changes: Object.fromEntries(changed.map(name => [name, { from: before[name], to: after[name] }])) };
}
