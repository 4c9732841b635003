import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { scratchDirectory } from '@/test/bridge/linkRig';
import { FileJournal } from './FileJournal';

let directory, file;

async function withJournal(work = async _journal => undefined) {
  const journal = new FileJournal(directory);
  try {
    const entries = await journal.open();
    await work(journal);
    return entries;
  } finally {
    await journal.close();
  }
}

const edit = async (from, to) => writeFile(file, (await readFile(file, 'utf8')).replace(from, to));

beforeEach(async () => {
  directory = await scratchDirectory();
  file = path.join(directory, 'journal.txt');
  await withJournal(async journal => {
    await journal.append('Zürich');
    await journal.append('Café');
  });
});

test('a write that is cut off at any byte is dropped whole, and the next follows the one before', async () => {
  const whole = await readFile(file);
  for (let length = whole.lastIndexOf('\n', -2) + 1; length < whole.length; length += 1) {
    await writeFile(file, whole.subarray(0, length));
    expect(await withJournal(journal => journal.append(1))).toEqual(['Zürich']);
    expect(await withJournal()).toEqual(['Zürich', 1]);
  }
});

test('a garbled last line is dropped, but damage before it stops the start and is left as it is', async () => {
  await edit('Café', '\0\0\0\0');
  expect(await withJournal()).toEqual(['Zürich']);
  await edit('Zürich', 'Zurich');
  await expect(withJournal()).rejects.toThrow('damaged at line 2');
  expect(await readFile(file, 'utf8')).toContain('Zurich');
});

test('a later format is not guessed at', async () => {
  await edit('journal 1', 'journal 2');
  await expect(withJournal()).rejects.toThrow('not a journal that this version');
});

test('a snapshot that was cut off changes nothing, and a whole one replaces everything', async () => {
  await writeFile(`${file}.next`, 'pumpside-jour');
  const before = await withJournal(async journal => {
    await journal.restart('snapshot');
    await journal.append('after');
  });
  expect([before, await withJournal()]).toEqual([
    ['Zürich', 'Café'],
    ['snapshot', 'after'],
  ]);
});

test('two bridges cannot share a journal', () => withJournal(() => expect(withJournal()).rejects.toThrow('Another bridge')));
