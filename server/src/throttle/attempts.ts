import { digestOf } from '../auth/secrets';
import type { Database } from '../database/connect';
import { only, statement } from '../database/statement';
import { tooManyRequests } from '../http/errors';

export interface Limit {
  key: string;
  max: number;
  seconds: number;
}

interface Tally {
  count: number;
  secondsLeft: number;
}

const add = statement<{ key: string; count: number; seconds: number }, Tally>(
  'count attempts',
  `insert into throttle as old values ($key, greatest($count, 0), now() + make_interval(secs => $seconds))
   on conflict (key) do update set
     count = case when old.resets_at > now() then greatest(old.count + $count, 0) else excluded.count end,
     resets_at = case when old.resets_at > now() then old.resets_at else excluded.resets_at end
   returning count, ceil(extract(epoch from resets_at - now()))::int as "secondsLeft"`
);

/** Adds to a count that every server process shares, and that starts again when its window ends. */
export async function tally(db: Database, { key, seconds }: Omit<Limit, 'max'>, count: number): Promise<Tally> {
  return only(await add(db, { key: digestOf(key), count, seconds }));
}

/** Counts an attempt, and throws a 429 past a limit. List the narrowest first: what it refuses does not use up the wider ones. */
export async function countAttempt(db: Database, ...limits: Limit[]): Promise<void> {
  for (const limit of limits) {
    const { count, secondsLeft } = await tally(db, limit, 1);
    if (count > limit.max) throw tooManyRequests(Math.min(secondsLeft, limit.seconds));
  }
}

/** Takes back an attempt that proved right. Counting first is what stops guesses that are sent all at once. */
export async function forgiveAttempt(db: Database, ...limits: Limit[]): Promise<void> {
  for (const limit of limits) await tally(db, limit, -1);
}
