import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const ROOT = join(__dirname, '..');

/** The server and the bridge as single files. Only argon2, which is native code, still comes from node_modules. */
export async function buildPrograms(directory: string): Promise<void> {
  const common: BuildOptions = { absWorkingDir: ROOT, bundle: true, platform: 'node', target: 'node20', logLevel: 'warning' };
  await build({
    ...common,
    entryPoints: {
      'server/main': 'server/src/main.ts',
      'server/createAdmin': 'server/src/createAdmin.ts',
      'bridge/main': 'bridge/src/main.ts',
    },
    outdir: directory,
    external: ['@node-rs/argon2'],
  });
  await build({
    ...common,
    entryPoints: ['server/src/imports/readWorkbook.mjs'],
    outfile: join(directory, 'server/readWorkbook.mjs'),
    format: 'esm',
    // Its CommonJS libraries require Node's own modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  await cp(join(ROOT, 'server/migrations'), join(directory, 'migrations'), { recursive: true });
}
