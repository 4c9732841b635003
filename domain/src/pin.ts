import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

export const pinSchema = z.string().regex(/^\d{4}$/, 'A PIN is four digits');

/** No number of rounds protects 10,000 possible PINs, so the lockout does; more rounds would only slow every unlock on a phone. */
const ROUNDS = 1000;

export function hashPin(pin: string, salt: string, rounds: number = ROUNDS): string {
  return ['pbkdf2-sha256', rounds, salt, bytesToHex(pbkdf2(sha256, pin, salt, { c: rounds, dkLen: 32 }))].join('$');
}

export function pinMatches(pin: string, pinHash: string): boolean {
  const [, rounds, salt = ''] = pinHash.split('$');
  return hashPin(pin, salt, Number(rounds)) === pinHash;
}
