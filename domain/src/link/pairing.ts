import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { tillSchema } from './controller';

export const PROTOCOL = 'pumpside-link';
export const VERSION = 1;
export const DEFAULT_PORT = 7070;

/** WebSocket close codes. */
export const CLOSE = { malformed: 4000, keyRefused: 4001, versionRefused: 4002, replaced: 4003 } as const;

const nonceSchema = z.string().min(16).max(64);

/** The bridge's first frame. */
export const helloSchema = z.object({ protocol: z.literal(PROTOCOL), versions: z.array(z.int()).max(16), nonce: nonceSchema });
export type Hello = z.infer<typeof helloSchema>;

/** The till's first frame. Its seal is the till's proof of the key; the seal of the answer is the bridge's. */
export const introductionSchema = z.object({ version: z.int(), nonce: nonceSchema, till: tillSchema });
export type Introduction = z.infer<typeof introductionSchema>;

const SEAL_LENGTH = 64;

/** Null for text that is not JSON of that shape. */
export function readJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A frame's JSON, whether or not its seal is good. */
export const bodyOf = (frame: string): string => frame.slice(SEAL_LENGTH);

/** Takes the same time wherever two seals differ. */
function sameSeal(expected: string, frame: string): boolean {
  let difference = 0;
  for (let index = 0; index < SEAL_LENGTH; index += 1) difference |= expected.charCodeAt(index) ^ frame.charCodeAt(index);
  return difference === 0;
}

export interface Pairing {
  key: string;
  bridgeNonce: string;
  tillNonce: string;
}

/**
 * Seals the frames that one side sends on one connection. A seal covers both nonces and the frame's number,
 * so a frame cannot be forged, repeated, reordered, left out, reflected or moved to another connection.
 */
export class FrameSeal {
  private readonly key: Uint8Array;
  private count = 0;

  constructor(sender: 'till' | 'bridge', { key, bridgeNonce, tillNonce }: Pairing) {
    this.key = hmac(sha256, utf8ToBytes(key), utf8ToBytes([PROTOCOL, sender, bridgeNonce, tillNonce].join('\n')));
  }

  apply(body: unknown): string {
    const text = JSON.stringify(body);
    return this.next(text) + text;
  }

  check(frame: string): boolean {
    return sameSeal(this.next(bodyOf(frame)), frame);
  }

  private next(text: string): string {
    this.count += 1;
    return bytesToHex(hmac(sha256, this.key, utf8ToBytes(`${this.count}\n${text}`)));
  }
}
