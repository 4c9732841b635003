import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import type { Journal } from './Journal';

const HEADER = 'pumpside-journal 1';
const CHECKSUM_LENGTH = 16;
/** A running bridge touches its lock well within this, so an older lock was left by one that died. */
const LOCK_STALE_MS = 5000;
const LOCK_RETRY_MS = 250;

const checksum = (json: string): string => createHash('sha256').update(json).digest('hex').slice(0, CHECKSUM_LENGTH);
const jsonOf = (line: string): string => line.slice(CHECKSUM_LENGTH + 1);
const isIntact = (line: string): boolean => line.startsWith(checksum(jsonOf(line)));

function lineOf(entry: unknown): string {
  const json = JSON.stringify(entry);
  return `${checksum(json)} ${json}\n`;
}

/** One text file: a header with the format's version, then a checksum and an entry on each line. */
export class FileJournal implements Journal {
  private readonly file: string;
  /** Where the last whole entry ends, or null if that must be read from the file. */
  private end: number | null = null;
  private unlock: (() => Promise<void>) | null = null;

  constructor(
    private readonly directory: string,
    private readonly onLockLost: (error: Error) => void = () => undefined
  ) {
    this.file = path.join(directory, 'journal.txt');
  }

  async open(): Promise<unknown[]> {
    await mkdir(this.directory, { recursive: true });
    await this.takeLock();
    if (!existsSync(this.file)) await this.replaceFile('');
    return (await this.read()).entries;
  }

  async append(entry: unknown): Promise<void> {
    this.requireLock();
    const end = this.end ?? (await this.read()).end;
    const line = lineOf(entry);
    const handle = await open(this.file, 'r+');
    try {
      // Cuts off what a kill or a full disk left of the write before.
      await handle.truncate(end);
      const { bytesWritten } = await handle.write(line, end);
      if (bytesWritten < Buffer.byteLength(line)) throw new Error(`There is no room for ${this.file} to grow.`);
      await handle.datasync();
      this.end = end + bytesWritten;
    } finally {
      await handle.close();
    }
  }

  restart(entry: unknown): Promise<void> {
    return this.replaceFile(lineOf(entry));
  }

  async close(): Promise<void> {
    const { unlock } = this;
    this.unlock = null;
    await unlock?.();
  }

  private async takeLock(): Promise<void> {
    this.unlock = await lock(this.directory, {
      lockfilePath: path.join(this.directory, 'lock'),
      stale: LOCK_STALE_MS,
      update: 1000,
      retries: { retries: (LOCK_STALE_MS + 1500) / LOCK_RETRY_MS, factor: 1, minTimeout: LOCK_RETRY_MS },
      onCompromised: error => {
        this.unlock = null;
        this.onLockLost(error);
      },
    }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? new Error(`Another bridge is using the journal in ${this.directory}.`) : error;
    });
  }

  private requireLock(): void {
    if (!this.unlock) throw new Error(`This bridge does not hold the journal in ${this.directory}.`);
  }

  private async read(): Promise<{ entries: unknown[]; end: number }> {
    // What follows the last line break was never confirmed to anyone.
    const [header, ...lines] = (await readFile(this.file, 'utf8')).split('\n').slice(0, -1);
    if (header !== HEADER) throw new Error(`${this.file} is not a journal that this version of the bridge can read.`);
    const damaged = lines.findIndex(line => !isIntact(line));
    // A power cut can garble the line that was being written, and no other.
    if (damaged >= 0 && damaged < lines.length - 1) throw new Error(`${this.file} is damaged at line ${damaged + 2}.`);
    if (damaged >= 0) lines.pop();
    this.end = Buffer.byteLength([header, ...lines, ''].join('\n'));
    return { entries: lines.map(line => JSON.parse(jsonOf(line))), end: this.end };
  }

  private async replaceFile(lines: string): Promise<void> {
    this.requireLock();
    const next = `${this.file}.next`;
    await writeFile(next, `${HEADER}\n${lines}`, { flush: true });
    this.end = null;
    await rename(next, this.file);
    // Windows cannot flush a directory.
    if (process.platform === 'win32') return;
    const directory = await open(this.directory, 'r');
    await directory.sync().finally(() => directory.close());
  }
}
