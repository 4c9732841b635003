import { cents, type Cents } from '../money';

const NOTES = [500, 1000, 2000, 5000, 10_000, 20_000];
const ascending = (a: number, b: number): number => a - b;

/** Three amounts above what is due that a customer would hand over: the least single note, and the nearest round sums. */
export function likelyCash(due: Cents): Cents[] {
  const roundedUp = NOTES.map(note => Math.ceil(due / note) * note).filter(amount => amount > due);
  const oneNote = NOTES.filter(note => note > due).slice(0, 1);
  return [...new Set([...oneNote, ...roundedUp.sort(ascending)])].slice(0, 3).sort(ascending).map(cents);
}
