import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildPrograms } from './buildPrograms';
import { buildWeb } from './buildWeb';

async function main(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await buildPrograms(directory);
  await buildWeb(join(directory, 'web'));
  process.stdout.write('Built the server, the bridge and the web till in dist/.\n');
}

void main(join(__dirname, '../dist'));
