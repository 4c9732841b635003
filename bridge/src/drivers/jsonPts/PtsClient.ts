import type { TLSSocket } from 'node:tls';
import { DigestClient } from 'digest-fetch';
import { Agent, buildConnector, fetch, type Response } from 'undici';
import { messageSchema, type Packet, type Reply } from './packets';

/** Keeps a request well inside the controller's 16 KB and 600 tokens. */
const PACKETS_PER_REQUEST = 16;
const URGENCIES = ['stop', 'command', 'poll'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface PtsAccess {
  url: string;
  user: string;
  password: string;
  auth: 'digest' | 'basic';
  /** The SHA-256 fingerprint of the controller's self-signed certificate, in hex. No other certificate is accepted. */
  fingerprint?: string;
  timeoutMs?: number;
}

/** Asking again will not help: someone has to change a setting. */
export class PtsUnusable extends Error {}

/** The certificate is checked before the socket is handed over, so no request and no login reaches an impostor. */
function pinnedConnector(fingerprint = ''): buildConnector.connector {
  // A resumed session shows no certificate.
  const connect = buildConnector({ rejectUnauthorized: false, maxCachedSessions: 0 });
  const plain = (hex: string): string => hex.replaceAll(':', '').toLowerCase();
  return (options, callback) =>
    connect(options, (error, socket) => {
      if (error) return callback(error, null);
      if (options.protocol === 'http:') return callback(null, socket);
      const shown = (socket as TLSSocket).getPeerX509Certificate()?.fingerprint256;
      if (shown && plain(shown) === plain(fingerprint)) return callback(null, socket);
      socket.destroy();
      callback(new PtsUnusable(`The controller's certificate is not the pinned one. Its fingerprint is ${shown}.`), null);
    });
}

/** A dispatcher fits the `fetch` of its own version of undici, which Node's built-in one may not be. */
class LoginClient extends DigestClient {
  async getClient(): Promise<typeof fetch> {
    return fetch;
  }
}

interface Waiting {
  packet: Packet;
  urgency: Urgency;
  resolve(reply: Reply): void;
  reject(error: unknown): void;
}

/** Sends packets to a PTS-2, one request at a time, the most urgent first. It rejects when a packet may or may not have been carried out. */
export class PtsClient {
  private readonly http: DigestClient;
  private readonly dispatcher: Agent;
  private readonly queue: Waiting[] = [];
  private sending = false;

  constructor(private readonly access: PtsAccess) {
    this.http = new LoginClient(access.user, access.password, { basic: access.auth === 'basic' });
    this.dispatcher = new Agent({ connect: pinnedConnector(access.fingerprint), maxResponseSize: 1024 * 1024 });
  }

  send(packet: Packet, urgency: Urgency = 'command'): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.queue.push({ packet, urgency, resolve, reject });
      // Waiting for the end of this turn lets the packets of a poll or of "Stop all" share requests.
      if (!this.sending) setImmediate(() => void this.drain());
      this.sending = true;
    });
  }

  close(): Promise<void> {
    return this.dispatcher.destroy();
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      const batch = this.queue.sort((a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency)).splice(0, PACKETS_PER_REQUEST);
      try {
        const message = messageSchema.parse(await this.post(batch.map(({ packet }, index) => ({ Id: index + 1, ...packet }))));
        batch.forEach(({ packet, resolve, reject }, index) => {
          const Id = index + 1;
          const reply = message.Packets.find(answer => answer.Id === Id);
          if (reply || message.Error) resolve(reply ?? { Id, Type: packet.Type, Error: true, Code: message.Code });
          else reject(new Error(`The controller did not answer ${packet.Type}.`));
        });
      } catch (error) {
        const { cause } = error as Error;
        for (const { reject } of batch) reject(cause instanceof PtsUnusable ? cause : error);
      }
    }
    this.sending = false;
  }

  private async post(Packets: object[]): Promise<unknown> {
    const { url, timeoutMs = 3000 } = this.access;
    const response: Pick<Response, 'status' | 'ok' | 'text'> = await this.http.fetch(new URL('/jsonPTS', url).href, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json; charset=utf-8' },
      body: JSON.stringify({ Protocol: 'jsonPTS', Packets }),
      redirect: 'error',
      dispatcher: this.dispatcher,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (response.status === 401) throw new PtsUnusable('The controller refused the user, the password or the kind of authentication.');
    if (response.status === 403) throw new PtsUnusable("The controller's user lacks a permission.");
    if (!response.ok) throw new Error(`The controller answered with status ${response.status}.`);
    return JSON.parse(text);
  }
}
