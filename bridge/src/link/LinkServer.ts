import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { MAX_TILL_FRAME_BYTES } from '@pumpside/domain/link/messages';
import { bodyOf, CLOSE, FrameSeal, introductionSchema, PROTOCOL, readJson, VERSION, type Hello } from '@pumpside/domain/link/pairing';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../Context';
import type { Paired } from './TillConnection';

const PAIRING_MS = 10_000;
/** Past this the longest waiting is dropped, so strangers who only connect cannot keep a till out. */
const MAX_UNPAIRED = 64;

export interface LinkOptions {
  key: string;
  host: string;
  /** 0 takes a free one. */
  port: number;
  /** In PEM. */
  tls?: { cert: string; key: string };
}

/** A person who opens the address in a browser learns that the bridge is there, and whether its certificate is trusted. */
const answerBrowser: http.RequestListener = (_request, response) => {
  response.writeHead(200, { 'content-type': 'text/plain', connection: 'close' }).end('Pumpside bridge\n');
};

/** Listens for tills, and passes on those that prove the station key. */
export class LinkServer {
  private readonly server: http.Server;
  private readonly sockets = new Set<Socket>();
  private readonly unpaired = new Set<WebSocket>();

  constructor(
    private readonly options: LinkOptions,
    private readonly context: Pick<Context, 'clock' | 'log'>,
    private readonly onPaired: (paired: Paired) => void
  ) {
    const limits = { headersTimeout: PAIRING_MS, requestTimeout: PAIRING_MS, connectionsCheckingInterval: PAIRING_MS };
    this.server = options.tls
      ? https.createServer({ ...options.tls, ...limits, handshakeTimeout: PAIRING_MS }, answerBrowser)
      : http.createServer(limits, answerBrowser);
    this.server.on('connection', socket => {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    const webSockets = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_TILL_FRAME_BYTES });
    this.server.on('upgrade', (request, socket, head) =>
      webSockets.handleUpgrade(request, socket, head, webSocket => this.greet(webSocket, request.socket.remoteAddress))
    );
  }

  async listen(): Promise<number> {
    await once(this.server.listen(this.options.port, this.options.host), 'listening');
    this.server.on('error', err => this.context.log.error({ err }, 'A connection could not be accepted'));
    return (this.server.address() as AddressInfo).port;
  }

  close(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    return new Promise(resolve => this.server.close(() => resolve()));
  }

  private greet(socket: WebSocket, address: string | undefined): void {
    const { clock, log } = this.context;
    const [longestWaiting] = this.unpaired;
    if (longestWaiting && this.unpaired.size >= MAX_UNPAIRED) {
      this.unpaired.delete(longestWaiting);
      longestWaiting.terminate();
    }
    this.unpaired.add(socket);
    const cancelDeadline = clock.after(PAIRING_MS, () => socket.terminate());
    const stopWaiting = (): void => {
      cancelDeadline();
      this.unpaired.delete(socket);
    };

    const hello: Hello = { protocol: PROTOCOL, versions: [VERSION], nonce: randomBytes(16).toString('hex') };
    socket.on('error', ({ message }) => log.warn({ address, reason: message }, 'Dropped a connection'));
    socket.on('close', stopWaiting);
    socket.once('message', data => {
      const paired = this.pair(data.toString(), hello.nonce);
      if (typeof paired === 'string') {
        log.warn({ address, reason: paired }, 'Refused a connection');
        return socket.close(CLOSE[paired]);
      }
      stopWaiting();
      this.onPaired({ ...paired, socket });
    });
    socket.send(JSON.stringify(hello));
  }

  private pair(frame: string, bridgeNonce: string): Omit<Paired, 'socket'> | keyof typeof CLOSE {
    const introduction = readJson(bodyOf(frame), introductionSchema);
    if (!introduction) return 'malformed';
    if (introduction.version !== VERSION) return 'versionRefused';
    const pairing = { key: this.options.key, bridgeNonce, tillNonce: introduction.nonce };
    const incoming = new FrameSeal('till', pairing);
    return incoming.check(frame) ? { till: introduction.till, incoming, outgoing: new FrameSeal('bridge', pairing) } : 'keyRefused';
  }
}
