import { isDeepStrictEqual } from 'node:util';
import { priceAt } from '@pumpside/domain/catalogue';
import type { PriceList } from '@pumpside/domain/link/commands';
import { Mutex } from 'async-mutex';
import { every, type Cancel } from '../Clock';
import type { Context } from '../Context';
import type { NozzlePrice } from '../drivers/PumpDriver';

const CHECK_MS = 5000;
const KEY = 'current';

/**
 * Keeps the pumps at the prices of the latest list that any till has pulled. Scheduled changes are brought in here,
 * by one clock, so they need no till to be awake and no two tills can disagree about the moment.
 */
export class PriceBoard {
  private readonly sending = new Mutex();
  private failing = false;
  /** A later pull that changed no price is worth remembering, but not worth a write. */
  private latest = 0;
  private stopChecking: Cancel | null = null;

  constructor(private readonly context: Context) {}

  open(): void {
    this.latest = this.list ? Date.parse(this.list.asOf) : 0;
    this.stopChecking = every(this.context.clock, CHECK_MS, () => this.sending.isLocked() || this.send());
    void this.send();
  }

  close(): void {
    this.stopChecking?.();
  }

  async offer(list: PriceList): Promise<void> {
    await this.context.ledger.commit(() => {
      if (Date.parse(list.asOf) < this.latest) return [];
      this.latest = Date.parse(list.asOf);
      return isDeepStrictEqual(list.grades, this.list?.grades) ? [] : [['prices', KEY, list]];
    });
    await this.send();
  }

  private get list(): PriceList | undefined {
    return this.context.ledger.table('prices').get(KEY);
  }

  private send(): Promise<void> {
    const { driver, clock, log } = this.context;
    return this.sending
      .runExclusive(async () => {
        const grades = this.list?.grades ?? [];
        const prices = grades.flatMap(grade => grade.nozzles.map(place => ({ ...place, unitPrice: priceAt(grade, clock.now()) })));
        const installed = driver.nozzles();
        const differs = ({ pumpNo, nozzleNo, unitPrice }: NozzlePrice): boolean =>
          installed.some(nozzle => nozzle.pumpNo === pumpNo && nozzle.nozzleNo === nozzleNo && nozzle.unitPrice !== unitPrice);
        if (prices.some(differs)) await driver.setPrices(prices);
        this.failing = false;
      })
      .catch((err: unknown) => {
        if (!this.failing) log.warn({ err }, 'The prices did not reach the controller, and will be sent again');
        this.failing = true;
      });
  }
}
