import { connect, createServer, type Socket } from 'node:net';
import { listen, LOOPBACK, type Listening } from './listen';

export interface UnreliableLink extends Listening {
  readonly state: 'up' | 'stalled' | 'cut';
  /** Connections stay open, and what is sent arrives only after `restore`. */
  stall(): void;
  /** Connections break, and new ones are turned away. */
  cut(): void;
  restore(): void;
}

interface Options {
  port?: number;
  host?: string;
}

/** The station's network: a relay to a port on this machine that can be stalled or cut. Without a target it turns connections away. */
export async function startUnreliableLink(target: () => number | undefined, { port, host }: Options = {}): Promise<UnreliableLink> {
  const sockets = new Set<Socket>();
  const held: (() => void)[] = [];
  let state: UnreliableLink['state'] = 'up';

  function relay(from: Socket, to: Socket): void {
    const pass = (action: () => void): void => (state === 'stalled' ? void held.push(action) : action());
    sockets.add(from);
    from.setNoDelay();
    from.on('data', bytes => pass(() => to.write(bytes)));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      pass(() => to.destroySoon());
    });
  }

  const server = createServer(near => {
    const targetPort = target();
    if (state === 'cut' || targetPort === undefined) return void near.destroy();
    const far = connect(targetPort, LOOPBACK);
    relay(near, far);
    relay(far, near);
  });

  return {
    ...(await listen(server, port, host)),
    get state() {
      return state;
    },
    stall: () => (state = 'stalled'),
    cut() {
      state = 'cut';
      held.length = 0;
      for (const socket of sockets) socket.destroy();
    },
    restore() {
      state = 'up';
      for (const action of held.splice(0)) action();
    },
  };
}
