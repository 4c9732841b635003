import { resolve } from 'node:path';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite and the barcode decoder are WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  // Each station's bridge has its own address, and a picked file is read through a blob: or data: URL.
  connectSrc: ["'self'", 'ws:', 'wss:', 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export async function serveWebTill(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(import('@fastify/static'), {
    root: resolve(directory),
    dotfiles: 'ignore',
    cacheControl: false,
    logLevel: 'warn',
    setHeaders: (reply, path) =>
      reply.header('cache-control', FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
}
