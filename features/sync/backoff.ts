/** The refusals after which an item has failed. */
export const MAX_ATTEMPTS = 5;

/** How long to wait after so many failures in a row: 30 s, 2 min, and from then on 10 min. */
export function backoffMs(failures: number): number {
  return [30_000, 120_000][failures - 1] ?? 600_000;
}
