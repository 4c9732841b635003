import { helloSchema, readJson } from '@pumpside/domain/link/pairing';
import { Semaphore } from 'async-mutex';
import type { Core } from '@/shared/platform/Core';
import { urlOf, type BridgeAddress } from '../address';

/** After a run of failures a browser holds a new socket back for up to five seconds. */
const PATIENCE_MS = 6000;
const AT_ONCE = 128;

type Deps = Pick<Core, 'openSocket' | 'clock'>;
type Answer = 'bridge' | 'other' | 'silence';

/** Only listens for a greeting, so a stranger at the address learns nothing. */
function knock({ openSocket, clock }: Deps, address: BridgeAddress): Promise<Answer> {
  return new Promise<Answer>(resolve => {
    const socket = openSocket(urlOf(address));
    const finish = (answer: Answer): void => {
      cancel();
      resolve(answer);
      socket.close();
    };
    const cancel = clock.after(PATIENCE_MS, () => finish('silence'));
    socket.onmessage = ({ data }) => finish(readJson(String(data), helloSchema) ? 'bridge' : 'other');
    socket.onerror = socket.onclose = () => finish('other');
  }).catch(() => 'other');
}

/** The bridges that answer on a port of these hosts, with or without TLS. */
export async function discoverBridges(deps: Deps, hosts: string[], port: number): Promise<BridgeAddress[]> {
  const slots = new Semaphore(AT_ONCE);
  const search = async (host: string): Promise<BridgeAddress[]> => {
    for (const tls of [false, true]) {
      const answer = await knock(deps, { host, port, tls });
      if (answer === 'bridge') return [{ host, port, tls }];
      if (answer === 'silence') break;
    }
    return [];
  };
  return (await Promise.all(hosts.map(host => slots.runExclusive(() => search(host))))).flat();
}
