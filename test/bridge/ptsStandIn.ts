import { createHash, randomUUID } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { listen } from '@/dev/forecourt/listen';
import type { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import { PtsFirmware } from './PtsFirmware';

const REALM = 'Pts2WebServer';
const md5 = (...parts: string[]) => createHash('md5').update(parts.join(':')).digest('hex');
const tokensIn = value =>
  value && typeof value === 'object'
    ? Object.values(value).reduce<number>((sum, item) => sum + tokensIn(item) + Number(!Array.isArray(value)), 1)
    : 1;

/** A PTS-2's web server on loopback, in front of simulated pumps. */
export async function startPts(
  pumps: SimulatedForecourt,
  { auth = 'digest', tls }: { auth?: 'digest' | 'basic'; tls?: https.ServerOptions } = {}
) {
  const [user, password] = ['bridge', randomUUID()];
  const firmware = new PtsFirmware(pumps);
  const mishaps = new Map<string, { lose: 'request' | 'reply'; then?: () => void }>();
  const pts = {
    firmware,
    /** The packet types of each request that was carried out. */
    requests: [] as string[][],
    /** Counts requests, with or without a login. */
    visits: 0,
    reachable: true,
    nonce: randomUUID(),
    /** The next request with a packet of this type is lost on its way in, or its reply on the way out. */
    lose: (lose: 'request' | 'reply', type: string, then?: () => void) => void mishaps.set(type, { lose, then }),
  };

  function isLoggedIn(header = '') {
    if (auth === 'basic') return header === `Basic ${btoa(`${user}:${password}`)}`;
    const sent = Object.fromEntries([...header.matchAll(/(\w+)="?([^",]*)"?/g)].map(([, name, value]) => [name, value]));
    return sent.response === md5(md5(user, REALM, password), pts.nonce, sent.nc, sent.cnonce, 'auth', md5('POST', '/jsonPTS'));
  }

  async function serve(request: http.IncomingMessage, response: http.ServerResponse) {
    pts.visits += 1;
    const body = await text(request).catch(() => null);
    if (body === null || !pts.reachable) return response.destroy();
    if (request.method !== 'POST' || request.url !== '/jsonPTS') return response.writeHead(404).end();
    const challenge = auth === 'basic' ? `Basic realm="${REALM}"` : `Digest realm="${REALM}", nonce="${pts.nonce}", qop="auth"`;
    if (!isLoggedIn(request.headers.authorization)) return response.writeHead(401, { 'www-authenticate': challenge }).end();

    const reply = (message: object) =>
      response
        .writeHead(200, { 'content-type': 'application/json; charset=utf-8', connection: 'close' })
        .end(JSON.stringify({ Protocol: 'jsonPTS', ...message }));
    const message = JSON.parse(body);
    if (body.length > 16 * 1024 || tokensIn(message) > 600) return reply({ Error: true, Code: 5 });

    const types = message.Packets.map(({ Type }) => Type);
    const unlucky = types.find(type => mishaps.has(type));
    const mishap = mishaps.get(unlucky);
    mishaps.delete(unlucky);
    if (mishap?.lose === 'request') return response.destroy();
    pts.requests.push(types);
    const Packets = message.Packets.map(packet => ({ Id: packet.Id, Type: packet.Type, ...firmware.answer(packet) }));
    mishap?.then?.();
    return mishap ? response.destroy() : reply({ Packets });
  }

  const { port, close } = await listen(tls ? https.createServer(tls, serve) : http.createServer(serve));
  return Object.assign(pts, { close, access: { url: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`, user, password, auth } });
}
