import type { ControllerEvent, Owner, TillIdentity } from '@pumpside/domain/link/controller';
import type { BridgeMessage } from '@pumpside/domain/link/messages';
import { CLOSE } from '@pumpside/domain/link/pairing';
import type { TillConnection } from './TillConnection';

/** The tills that are connected. A message to any other is dropped, because connecting replays all that matters. */
export class Tills {
  private readonly connections = new Map<string, TillConnection>();

  /** A till has one connection, so nothing that was held up on an older one can overtake what it says now. */
  add(connection: TillConnection): void {
    const older = this.connections.get(connection.till.id);
    this.connections.set(connection.till.id, connection);
    older?.close(CLOSE.replaced);
  }

  remove(connection: TillConnection): void {
    if (this.connections.get(connection.till.id) === connection) this.connections.delete(connection.till.id);
  }

  isConnected({ id }: TillIdentity): boolean {
    return this.connections.has(id);
  }

  describe(till: TillIdentity | null): Owner | null {
    return till && { ...till, connected: this.isConnected(till) };
  }

  send({ id }: TillIdentity, message: BridgeMessage): void {
    this.connections.get(id)?.send(message);
  }

  report(owner: TillIdentity | null, event: ControllerEvent): void {
    if (owner) this.send(owner, { type: 'event', event });
  }

  broadcast(message: BridgeMessage): void {
    for (const connection of this.connections.values()) connection.send(message);
  }
}
