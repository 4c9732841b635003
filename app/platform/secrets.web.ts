import { del, get, keys, set } from 'idb-keyval';
import type { SecretStore } from '@/shared/platform/Platform';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const name = 'AES-GCM';

// The first use opens IndexedDB, which is slow, so it is made while SQLite starts. A failure shows again at the next.
keys().catch(() => undefined);

/** A browser has no keychain. Each secret is encrypted under a key that the page can use but not export. */
export const secrets: SecretStore = {
  async get(id) {
    const sealed = await get<Sealed>(id);
    return sealed ? new TextDecoder().decode(await crypto.subtle.decrypt({ name, iv: sealed.iv }, sealed.key, sealed.data)) : null;
  },
  async set(id, value) {
    const key = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    await set(id, { key, iv, data: await crypto.subtle.encrypt({ name, iv }, key, new TextEncoder().encode(value)) } satisfies Sealed);
  },
  remove: id => del(id),
};
