import type { TillIdentity } from '@pumpside/domain/link/controller';
import { HEARTBEAT_MS, tillMessageSchema, type BridgeFrame, type BridgeMessage, type TillMessage } from '@pumpside/domain/link/messages';
import { bodyOf, CLOSE, readJson, type FrameSeal } from '@pumpside/domain/link/pairing';
import type { WebSocket } from 'ws';
import { every, type Cancel, type Clock } from '../Clock';

const SILENT_BEATS = 10;
const MESSAGES_PER_FRAME = 64;
/** A till that reads nothing must not fill the bridge's memory. */
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

export interface Paired {
  socket: WebSocket;
  till: TillIdentity;
  incoming: FrameSeal;
  outgoing: FrameSeal;
}

export interface ConnectionListener {
  received(message: TillMessage): void;
  ended(): void;
}

/** The sealed conversation with one till that has proved the key. */
export class TillConnection {
  readonly till: TillIdentity;
  private readonly queue: BridgeMessage[] = [];
  private readonly stopBeating: Cancel;
  private silentBeats = 0;
  private open = true;

  constructor(
    private readonly paired: Paired,
    private readonly clock: Clock,
    private readonly listener: ConnectionListener
  ) {
    this.till = paired.till;
    paired.socket.on('message', data => this.receive(data.toString()));
    paired.socket.on('close', () => this.end());
    this.stopBeating = every(clock, HEARTBEAT_MS, () => this.beat());
  }

  /** What is sent in one turn of the event loop shares a frame, so a busy forecourt costs a till one redraw, not thirty. */
  send(message: BridgeMessage): void {
    if (this.open && this.queue.push(message) === 1) setImmediate(() => this.flush());
  }

  close(code: number): void {
    this.end();
    this.paired.socket.close(code);
  }

  private flush(): void {
    const { socket, outgoing } = this.paired;
    while (this.open && this.queue.length > 0) {
      const frame: BridgeFrame = { tick: Math.floor(this.clock.elapsed()), messages: this.queue.splice(0, MESSAGES_PER_FRAME) };
      socket.send(outgoing.apply(frame));
    }
  }

  private receive(frame: string): void {
    if (!this.open) return;
    const message = this.paired.incoming.check(frame) && readJson(bodyOf(frame), tillMessageSchema);
    if (!message) return this.close(CLOSE.malformed);
    this.silentBeats = 0;
    this.listener.received(message);
  }

  private beat(): void {
    const { socket } = this.paired;
    this.silentBeats += 1;
    if (this.silentBeats <= SILENT_BEATS && socket.bufferedAmount <= MAX_UNSENT_BYTES) return this.send({ type: 'beat' });
    this.end();
    socket.terminate();
  }

  private end(): void {
    if (!this.open) return;
    this.open = false;
    this.stopBeating();
    this.listener.ended();
  }
}
