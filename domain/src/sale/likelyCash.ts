import { cents, type Cents } from '../money';

const NOTES = [500, 1000, 2000, 5000, 10_000, 20_000];

/** The three least amounts above what is due that a customer would hand over in notes. */
export function likelyCash(due: Cents): Cents[] {
  const roundedUp = NOTES.map(note => cents(Math.ceil(due / note) * note)).filter(amount => amount > due);
  return [...new Set(roundedUp)].sort((a, b) => a - b).slice(0, 3);
}
