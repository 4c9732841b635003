import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWeb } from '../../../scripts/buildWeb';

const ROOT = join(__dirname, '../../..');
export const WEB_DIR = join(ROOT, '.cache/web');
const STAMP = join(WEB_DIR, '.sources');
const SOURCES = 'app features shared domain/src assets public scripts App.tsx index.ts app.json metro.config.js package-lock.json'.split(
  ' '
);

function filesAt(path: string): string[] {
  if (!existsSync(path) || /\.test\.tsx?$/.test(path)) return [];
  return statSync(path).isDirectory() ? readdirSync(path).flatMap(name => filesAt(join(path, name))) : [path];
}

/** Exports the web till, unless the last export was made from the same sources. */
export default async function exportWebTill() {
  const files = SOURCES.flatMap(source => filesAt(join(ROOT, source)));
  const sources = files.reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha1')).digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  await buildWeb(WEB_DIR);
  writeFileSync(STAMP, sources);
}
