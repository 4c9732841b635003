import { commandSchema, type Command } from '@pumpside/domain/link/commands';
import type { TillIdentity } from '@pumpside/domain/link/controller';
import { COMMAND_LIFE_MS, type BridgeMessage, type TillMessage } from '@pumpside/domain/link/messages';
import type { Context } from '../Context';
import type { Forecourt } from '../forecourt/Forecourt';
import type { HeldDeliveries } from '../forecourt/HeldDeliveries';
import type { PriceBoard } from '../forecourt/PriceBoard';
import type { PrinterRelay } from '../printing/PrinterRelay';
import { Refused } from '../Refused';
import { TillConnection, type Paired } from './TillConnection';

interface Parts extends Context {
  forecourt: Forecourt;
  deliveries: HeldDeliveries;
  prices: PriceBoard;
  printers: PrinterRelay;
}

/** Brings each paired till up to date, and passes what it says to the part of the bridge that deals with it. */
export class Switchboard {
  constructor(private readonly parts: Parts) {}

  admit(paired: Paired): void {
    const { tills, forecourt, deliveries, clock, log } = this.parts;
    const { till } = paired;
    const connection: TillConnection = new TillConnection(paired, clock, {
      received: message => void this.receive(connection, message).catch((err: unknown) => log.error({ err, till }, 'A message failed')),
      ended: () => {
        tills.remove(connection);
        forecourt.publish();
        log.info({ till }, 'A till disconnected');
      },
    });
    tills.add(connection);
    log.info({ till }, 'A till connected');
    deliveries.replay(till);
    forecourt.replay();
    connection.send({ type: 'ready' });
  }

  private async receive(connection: TillConnection, message: TillMessage): Promise<void> {
    const { deliveries } = this.parts;
    const { till } = connection;
    if (message.type === 'command') connection.send(await this.answer(till, message));
    else if (message.type === 'letGoAnswer') deliveries.letGoAnswered(till, message, message.agreed);
    else if (message.type === 'takenNoted') await deliveries.takenNoted(till, message);
  }

  private async answer(till: TillIdentity, { id, tick, command: raw }: TillMessage & { type: 'command' }): Promise<BridgeMessage> {
    const { clock, log } = this.parts;
    const command = commandSchema.safeParse(raw).data;
    if (!command) return { type: 'refused', id, code: 'badCommand', details: {} };
    const requireFresh = (): void => {
      const age = clock.elapsed() - tick;
      if (age < 0 || age > COMMAND_LIFE_MS) throw new Refused('expired');
    };
    try {
      return { type: 'done', id, result: (await this.run(till, command, requireFresh)) ?? null };
    } catch (err) {
      if (!(err instanceof Refused)) log.error({ err, till, command: command.name }, 'A command failed');
      const { code, details } = err instanceof Refused ? err : new Refused('outcomeUnknown');
      return { type: 'refused', id, code, details: 'pumpNo' in command ? { ...details, pump: command.pumpNo } : details };
    }
  }

  private run(till: TillIdentity, command: Command, requireFresh: () => void): unknown {
    const { forecourt, deliveries, prices, printers, driver } = this.parts;
    // An authorization is judged when its turn comes at the pump, and only after it is known not to be a repeat.
    if (command.name !== 'authorize') requireFresh();
    switch (command.name) {
      case 'authorize':
        return forecourt.pump(command.pumpNo).authorize({ owner: till, nozzleNo: command.nozzleNo, preset: command.preset }, requireFresh);
      case 'withdraw':
        return forecourt.add(command.pumpNo).withdraw(command.authorizationId, command.timedOut);
      case 'release':
        return forecourt.add(command.pumpNo).release(command.authorizationId);
      case 'stopPump':
        return forecourt.pump(command.pumpNo).stop();
      case 'stopAll':
        return forecourt.stopAll();
      case 'settle':
        return deliveries.settle(till, command.deliveryId);
      case 'claim':
        return deliveries.claim(till, command);
      case 'readMeters':
        return forecourt.readMeters();
      case 'readNozzles':
        return driver.nozzles();
      case 'setPrices':
        return prices.offer(command.list);
      case 'listPrinters':
        return printers.names();
      case 'print':
        return printers.print(command.printer, Buffer.from(command.hex, 'hex'));
    }
  }
}
