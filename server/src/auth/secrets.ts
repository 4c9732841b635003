import { hash, randomBytes, randomInt } from 'node:crypto';

/** Without the letters and digits that people mistake for each other. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** A quick hash is enough for a secret that is too long to guess. */
export const digestOf = (text: string): string => hash('sha256', text, 'base64url');

/** A random code for people to read and type. */
export const randomCode = (length: number, alphabet: string = READABLE): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
