import { resultSchemas, type Command, type ResultOf } from '@pumpside/domain/link/commands';
import type { TillIdentity } from '@pumpside/domain/link/controller';
import {
  bridgeFrameSchema,
  COMMAND_LIFE_MS,
  HEARTBEAT_MS,
  MAX_BRIDGE_FRAME_BYTES,
  type BridgeMessage,
  type TillMessage,
} from '@pumpside/domain/link/messages';
import { bodyOf, CLOSE, FrameSeal, helloSchema, readJson, VERSION, type Introduction } from '@pumpside/domain/link/pairing';
import { Refusal } from '@pumpside/domain/refusal';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { ControllerUnreachable } from './FuelController';

/**
 * Silence is counted in checks, not in time, so a till that was asleep does not blame the link. The count outlasts
 * a command's life: by the time the till gives up on one, the bridge would refuse it.
 */
const SILENT_CHECKS = COMMAND_LIFE_MS / HEARTBEAT_MS + 2;
const ANSWER_MS = 30_000;

export type LinkFailure = 'unreachable' | 'keyRefused' | 'notABridge' | 'otherVersion';
export type SessionDeps = Pick<Core, 'openSocket' | 'clock' | 'newId'>;

export interface LinkTarget {
  url: string;
  key: string;
  till: TillIdentity;
}

export interface SessionListener {
  received(messages: BridgeMessage[]): void;
  ended(failure: LinkFailure): void;
}

const FAILURES: Record<number, LinkFailure> = { [CLOSE.keyRefused]: 'keyRefused', [CLOSE.versionRefused]: 'otherVersion' };

/** One connection to the bridge, from pairing to its end. */
export class LinkSession {
  private socket: WebSocket | null = null;
  private seals: { outgoing: FrameSeal; incoming: FrameSeal } | null = null;
  private readonly waiting = new Map<number, (reply: BridgeMessage | null) => void>();
  private cancelCheck: Cancel;
  private silentChecks = 0;
  private commandCount = 0;
  private tick = 0;

  constructor(
    private readonly deps: SessionDeps,
    private readonly target: LinkTarget,
    private readonly listener: SessionListener
  ) {
    try {
      this.socket = deps.openSocket(target.url);
    } catch {
      // A secure page may not open a plain socket, and says so by throwing.
      this.cancelCheck = deps.clock.after(0, () => listener.ended('unreachable'));
      return;
    }
    this.socket.onmessage = ({ data }) => this.receive(data);
    this.socket.onclose = ({ code }) => this.fail(FAILURES[code] ?? 'unreachable');
    this.socket.onerror = () => this.fail('unreachable');
    this.cancelCheck = deps.clock.after(HEARTBEAT_MS, this.check);
  }

  request<Sent extends Command>(command: Sent): Promise<ResultOf<Sent['name']>> {
    const id = (this.commandCount += 1);
    return new Promise((resolve, reject) => {
      const settle = (reply: BridgeMessage | null): void => {
        cancel();
        this.waiting.delete(id);
        const result = reply?.type === 'done' ? resultSchemas[command.name].safeParse(reply.result) : null;
        if (result?.success) resolve(result.data as ResultOf<Sent['name']>);
        else if (reply?.type !== 'refused' || reply.code === 'outcomeUnknown') reject(new ControllerUnreachable());
        else reject(new Refusal(`controller:refusal.${reply.code}`, reply.details));
      };
      const cancel = this.deps.clock.after(ANSWER_MS, () => settle(null));
      this.waiting.set(id, settle);
      if (this.socket) this.send({ type: 'command', id, tick: this.tick, command });
      else settle(null);
    });
  }

  send(message: TillMessage | Introduction): void {
    if (this.seals) this.socket?.send(this.seals.outgoing.apply(message));
  }

  /** Ends the session without telling the listener. */
  close(): void {
    const { socket } = this;
    this.socket = null;
    this.cancelCheck();
    socket?.close();
    for (const settle of this.waiting.values()) settle(null);
  }

  private receive(data: unknown): void {
    if (!this.socket) return;
    if (typeof data !== 'string' || data.length > MAX_BRIDGE_FRAME_BYTES) return this.fail('notABridge');
    if (!this.seals) return this.pair(data);
    if (!this.seals.incoming.check(data)) return this.fail('keyRefused');
    const frame = readJson(bodyOf(data), bridgeFrameSchema);
    if (!frame) return this.fail('notABridge');

    this.silentChecks = 0;
    this.tick = frame.tick;
    for (const message of frame.messages) {
      // Answering, rather than keeping time, also works in a browser tab whose timers are throttled.
      if (message.type === 'beat') this.send({ type: 'beat' });
      if (message.type === 'done' || message.type === 'refused') this.waiting.get(message.id)?.(message);
    }
    this.listener.received(frame.messages);
  }

  private pair(text: string): void {
    const hello = readJson(text, helloSchema);
    if (!hello) return this.fail('notABridge');
    if (!hello.versions.includes(VERSION)) return this.fail('otherVersion');
    const pairing = { key: this.target.key, bridgeNonce: hello.nonce, tillNonce: this.deps.newId() };
    this.seals = { outgoing: new FrameSeal('till', pairing), incoming: new FrameSeal('bridge', pairing) };
    this.send({ version: VERSION, nonce: pairing.tillNonce, till: this.target.till });
  }

  private readonly check = (): void => {
    this.cancelCheck = this.deps.clock.after(HEARTBEAT_MS, this.check);
    this.silentChecks += 1;
    if (this.silentChecks >= SILENT_CHECKS) this.fail('unreachable');
  };

  private fail(failure: LinkFailure): void {
    if (!this.socket) return;
    this.close();
    this.listener.ended(failure);
  }
}
