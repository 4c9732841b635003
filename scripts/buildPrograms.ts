import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(__dirname, '..');

/** The server and the bridge as single files. Only argon2, which is native code, still comes from node_modules. */
export async function buildPrograms(directory: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
    entryPoints: {
      'server/main': 'server/src/main.ts',
      'server/createAdmin': 'server/src/createAdmin.ts',
      'server/resetAdminPassword': 'server/src/resetAdminPassword.ts',
      'server/readWorkbook': 'server/src/imports/readWorkbook.ts',
      'bridge/main': 'bridge/src/main.ts',
    },
    outdir: directory,
    external: ['@node-rs/argon2'],
  });
  await cp(join(ROOT, 'server/migrations'), join(directory, 'migrations'), { recursive: true });
}
