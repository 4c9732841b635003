import type { pullQuerySchema } from '@pumpside/domain/api/pull';
import { instantSchema, textSchema } from '@pumpside/domain/fields';
import { z } from 'zod';
import type { BoundDevice } from '../auth/identify';
import type { Database } from '../database/connect';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { readChanged, readHead, safeSince, SECTION_ORDER } from './queries';

/** Where a pull goes on. The till holds it, so any server process can give the next page. */
const cursorSchema = z.object({
  nextSince: instantSchema,
  counts: z.array(z.int()).length(SECTION_ORDER.length),
  section: z.int().min(0),
  after: textSchema(200),
});
type Cursor = z.infer<typeof cursorSchema>;

const encodeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

function decodeCursor(page: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(page, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalidRequest', 'page is not one that this server gave out.');
  }
}

/** The JSON text of one `CataloguePage`. */
export async function readPage(db: Database, device: BoundDevice, query: z.infer<typeof pullQuerySchema>): Promise<string> {
  const scope = { stationId: device.stationId, deviceId: device.id, since: query.since ?? '-infinity' };
  const cursor = query.page ? decodeCursor(query.page) : { nextSince: await safeSince(db), counts: [], section: 0, after: '' };
  const { station, employees, nozzles, counts: counted, ...status } = only(await readHead(db, { ...scope, counting: !query.page }));
  // What changes after the count is stamped after `nextSince`, so a section that was empty then can be skipped.
  const counts = counted ?? cursor.counts;

  const parts = [`"station":${station}`, `"employees":[${employees}]`, `"nozzles":[${nozzles}]`];
  let room = query.limit;
  let nextPage: string | null = null;
  for (const [index, section] of SECTION_ORDER.entries()) {
    const wanted = index >= cursor.section && room > 0 && counts[index] !== 0;
    const chunk = wanted
      ? await readChanged(db, section, { ...scope, after: index === cursor.section ? cursor.after : '', limit: room })
      : null;
    parts.push(`"${section}":[${chunk?.records ?? ''}]`);
    room -= chunk?.count ?? 0;
    if (chunk?.lastKey && room === 0) nextPage = encodeCursor({ ...cursor, counts, section: index, after: chunk.lastKey });
  }

  const summary = { ...status, nextPage, nextSince: cursor.nextSince, total: counts.reduce((sum, count) => sum + count, 0) };
  return `{${parts.join()},${JSON.stringify(summary).slice(1)}`;
}
