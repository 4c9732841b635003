import { isDeepStrictEqual } from 'node:util';
import type { ControllerEvent, PumpView } from '@pumpside/domain/link/controller';
import type { Context } from '../Context';
import type { Transaction } from '../drivers/PumpDriver';
import type { Fill } from '../journal/records';
import { belongsTo } from './belongsTo';
import { fillEvent, NO_FUEL, type Figures } from './events';
import type { PumpBook } from './PumpBook';

/** Keeps a frame small however long a pump has run with no till. The rest show as these are settled. */
const DELIVERIES_SHOWN = 10;

/** Tells every till how one pump stands, and a fill's owner how the fill is going. */
export class PumpReporter {
  private sentView: PumpView | null = null;
  private sentEvent: ControllerEvent | null = null;
  /** The flow as last seen, which is all there is to show while the pump is offline. */
  private flow: (Transaction & { id: string }) | null = null;

  constructor(
    private readonly pumpNo: number,
    private readonly book: PumpBook,
    private readonly context: Context
  ) {}

  publish(): void {
    this.publishEvent();
    const view = this.view();
    if (!isDeepStrictEqual(view, this.sentView)) this.context.tills.broadcast({ type: 'pump', pump: view });
    this.sentView = view;
  }

  /** Sends the pump and its fill again, changed or not. */
  replay(): void {
    this.sentView = null;
    this.sentEvent = null;
    this.publish();
  }

  private publishEvent(): void {
    const { tills, clock } = this.context;
    const fill = this.shownFill();
    if (!fill) return;
    // The first is `started`, which a fill that is first seen with litres on the display would otherwise never have.
    for (const figures of fill.stage === 'flowing' && !fill.error ? [NO_FUEL, this.figuresOf(fill)] : [this.figuresOf(fill)]) {
      const event = fillEvent(this.pumpNo, fill, figures, clock.now());
      if (this.sentEvent?.authorizationId === event.authorizationId && this.sentEvent.seq >= event.seq) continue;
      tills.report(fill.owner, event);
      this.sentEvent = event;
    }
  }

  private view(): PumpView {
    const { driver, tills } = this.context;
    const status = driver.status(this.pumpNo);
    const deliveries = this.book.held
      .filter(({ origin, delivery }, index) => index < DELIVERIES_SHOWN || (origin === 'fillUp' && delivery.volume > 0))
      .map(({ delivery, origin, owner }) => ({ delivery, origin, owner: tills.describe(owner) }));
    const online = status.state !== 'offline';
    return { pumpNo: this.pumpNo, online, liftedNozzleNo: online ? status.liftedNozzleNo : null, fill: this.fillView(), deliveries };
  }

  private fillView(): PumpView['fill'] {
    const fill = this.shownFill();
    const flow = this.currentFlow();
    if (flow && !belongsTo(fill, flow))
      return { authorizationId: flow.id, owner: null, nozzleNo: flow.nozzleNo, state: 'fueling', volume: flow.volume, amount: flow.amount };
    if (!fill) return null;
    const { volume, amount } = this.figuresOf(fill);
    const state = fill.error ? 'error' : fill.stage === 'flowing' ? 'fueling' : 'authorized';
    const owner = this.context.tills.describe(fill.owner);
    return { authorizationId: fill.preset.authorizationId, owner, nozzleNo: fill.nozzleNo, state, volume, amount };
  }

  private shownFill(): Fill | null {
    const { fill } = this.book;
    return fill?.ending === 'released' ? null : fill;
  }

  private figuresOf(fill: Fill): Figures {
    const flow = this.currentFlow() ?? this.flow;
    return fill.stage === 'flowing' && flow && belongsTo(fill, flow) ? flow : NO_FUEL;
  }

  private currentFlow(): PumpReporter['flow'] {
    const status = this.context.driver.status(this.pumpNo);
    if (status.state !== 'flowing') return null;
    const { transaction } = status;
    this.flow = { ...transaction, id: this.flow?.no === transaction.no ? this.flow.id : this.context.newId() };
    return this.flow;
  }
}
