import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { listen, LOOPBACK } from './forecourt/listen';

export interface DevOptions {
  ports: Record<'server' | 'till' | 'bridge' | 'pumpsPage', number>;
  database: string;
  /** Starts again from the sample station. */
  reset: boolean;
  /** Also serves a phone on this machine's network. The till insists on HTTPS there, so it takes a certificate that the phone trusts. */
  phone: { cert: Buffer; key: Buffer } | null;
  listenOn: string;
  /** How a till reaches this machine. */
  address: string;
}

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This machine is on no network that a phone could reach.');
  return found.address;
}

export function readOptions(): DevOptions {
  const { port, phone, cert, key, ...values } = parseArgs({
    options: {
      port: { type: 'string', default: '8080' },
      database: { type: 'string', default: 'pumpside_dev' },
      reset: { type: 'boolean', default: false },
      phone: { type: 'boolean', default: false },
      cert: { type: 'string' },
      key: { type: 'string' },
    },
  }).values;
  const first = Number(port);
  if (!Number.isInteger(first) || first < 1 || first > 65_532) throw new Error('--port takes the first of four free ports, such as 9080.');
  if (!/^\w+$/.test(values.database)) throw new Error('--database takes a name of letters, digits and underscores.');
  const address = phone ? networkAddress() : LOOPBACK;
  if (phone && !(cert && key))
    throw new Error(`--phone needs --cert and --key: a certificate for ${address} that the phone trusts, as mkcert makes.`);
  return {
    ...values,
    phone: phone && cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : null,
    ports: { server: first, till: first + 1, bridge: first + 2, pumpsPage: first + 3 },
    listenOn: phone ? '0.0.0.0' : LOOPBACK,
    address,
  };
}

export async function checkPortsFree({ ports, listenOn }: DevOptions): Promise<void> {
  for (const port of Object.values(ports)) {
    // Expo listens on localhost, which may be the IPv6 loopback.
    for (const host of [listenOn, 'localhost']) {
      const probe = await listen(createServer(), port, host).catch(() => null);
      if (!probe) throw new Error(`Port ${port} is taken. Free it, or choose other ports: npm run dev -- --port ${ports.server + 1000}`);
      await probe.close();
    }
  }
}
