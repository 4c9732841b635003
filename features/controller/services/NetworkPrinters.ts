import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_PRINT_BYTES } from '@pumpside/domain/link/commands';
import { Refusal } from '@pumpside/domain/refusal';
import type { BridgeLink } from './BridgeLink';

/** The receipt printers that the bridge's settings name. */
export class NetworkPrinters {
  constructor(private readonly deps: { bridgeLink: BridgeLink }) {}

  list(): Promise<string[]> {
    return this.deps.bridgeLink.request({ name: 'listPrinters' });
  }

  /** Resolves once the printer has taken the bytes. After `ControllerUnreachable` they may or may not have been printed. */
  async print(printer: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_PRINT_BYTES) throw new Refusal('controller:refusal.printTooLong');
    await this.deps.bridgeLink.request({ name: 'print', printer, hex: bytesToHex(bytes) });
  }
}
