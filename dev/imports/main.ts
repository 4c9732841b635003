import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isUnicode } from '@pumpside/domain/api/imports';
import { HttpError } from '@pumpside/server/http/errors';
import { previewOf } from './previewOf';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { customers: { type: 'boolean' }, encoding: { type: 'string' } },
  });
  const [file] = positionals;
  if (!file) throw new Error('Usage: npm run -s import:preview -- [--customers] [--encoding NAME] FILE');
  // npm runs a script in the project's root, wherever it was typed.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file));
  const { encoding, readable, ...preview } = await previewOf(bytes, {
    kind: values.customers ? 'customers' : 'products',
    encoding: values.encoding,
  });
  if (!values.encoding && !isUnicode(encoding)) process.stderr.write(`Read as ${encoding}. If names look wrong, give --encoding.\n`);
  process.stdout.write(`${JSON.stringify(preview)}\n`);
  if (!readable) throw new Error(preview.problems.map(({ message }) => message).join('\n'));
}

main().catch((error: Error) => {
  if (error instanceof HttpError)
    process.stdout.write(`${JSON.stringify({ rows: [], problems: [{ row: error.details?.row ?? 0, message: error.message }] })}\n`);
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
