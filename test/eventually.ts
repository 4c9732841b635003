import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats an assertion until it holds, and resolves with what it returned. */
export async function eventually<Result>(assertion: () => Result | Promise<Result>, patienceMs = 20_000): Promise<Result> {
  for (const end = performance.now() + patienceMs; ; await sleep(5)) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > end) throw error;
    }
  }
}
