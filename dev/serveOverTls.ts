import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { listen, LOOPBACK, type Listening } from './forecourt/listen';

/** Offers a loopback port on another of this machine's addresses, over TLS, as a production proxy does. */
export function serveOverTls({
  address,
  port,
  ...certificate
}: {
  address: string;
  port: number;
  cert: Buffer;
  key: Buffer;
}): Promise<Listening> {
  const proxy = createServer(certificate, socket => pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()));
  return listen(proxy, port, address);
}
