import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const ROOT = join(__dirname, '..');

export function exportApp(platforms: string[], directory: string, ...flags: string[]): void {
  const options = [...platforms.flatMap(platform => ['--platform', platform]), '--output-dir', directory, ...flags];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The web till, with a service worker that keeps every file of it so that it starts with the server down. */
export async function buildWeb(directory: string): Promise<void> {
  exportApp(['web'], directory);
  const { warnings } = await generateSW({
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the exported path of the fonts, SQLite and the barcode decoder.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: join(directory, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
