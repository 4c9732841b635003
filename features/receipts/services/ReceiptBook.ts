import type { GoodsReturn, SaleVoid } from '@pumpside/domain/counter/corrections';
import type { CashMovement } from '@pumpside/domain/counter/shift';
import type { TopUp } from '@pumpside/domain/loyalty/topUp';
import type { Receipt } from '@pumpside/domain/receipts/receipt';
import type { Payment } from '@pumpside/domain/sale/payment';
import { isSettled, type Sale } from '@pumpside/domain/sale/sale';
import type { Actor } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { CachedBalances } from '@/features/sync/services/CachedBalances';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Format } from '@/shared/locales/createFormat';
import { formatFor } from '@/shared/locales/format';
import { i18n } from '@/shared/locales/i18n';
import type { Core } from '@/shared/platform/Core';
import { ReceiptRepository, type StoredReceipt } from '../repositories/ReceiptRepository';
import { row, section, type ReceiptBody } from './layout';
import type { PrintService } from './PrintService';
import { prepaymentLayout, saleLayout } from './saleLayout';
import { cashMovementLayout, returnLayout, testPageLayout, topUpLayout, voidLayout, type ToppedUpAccount } from './slipLayouts';

interface Deps extends Pick<Core, 'db' | 'clock'> {
  session: SessionService;
  stationCache: StationCache;
  balances: CachedBalances;
  printing: PrintService;
}

interface Issue extends Pick<StoredReceipt, 'kind' | 'subjectId'> {
  cashMoved: boolean;
  layout(format: Format): ReceiptBody;
}

/** Enough that fills which finish by themselves do not push out the receipt on the screen. */
const KEPT_IN_MEMORY = 20;
const KEPT_BY_STATION: readonly StoredReceipt['kind'][] = ['cashMovement', 'xReport', 'zReport'];

const t = i18n.getFixedT(null, 'receipts');

const linesOf = (text: string): string[] => text.split('\n').flatMap(line => line.trim() || []);
const isCash = ({ method }: Pick<Payment, 'method'>): boolean => method === 'cash';
const cashTransfers = (sale: Sale | undefined): number =>
  sale ? [...sale.payments, ...sale.refunds.filter(({ state }) => state === 'given')].filter(isCash).length : 0;

/** Stores each receipt in the transaction of its record, and hands it to the printer once that has committed. */
export class ReceiptBook {
  /** The latest receipts, newest first, so that one can be shown without a read. */
  readonly store = createStore<{ recent: readonly StoredReceipt[] }>(() => ({ recent: [] }));

  constructor(private readonly deps: Deps) {}

  about(subjectId: string): Promise<StoredReceipt[]> {
    return this.deps.db.read(reader => ReceiptRepository.about(reader, subjectId));
  }

  /** Runs each time that a sale is stored. */
  async followSale(tx: Transaction, sale: Sale, before: Sale | undefined): Promise<void> {
    const about = { subjectId: sale.id, cashMoved: cashTransfers(sale) !== cashTransfers(before) };
    if (isSettled(sale)) {
      const balance = await this.pointsBalance(tx, sale);
      await this.add(tx, { ...about, kind: 'sale', layout: format => saleLayout(sale, balance, format) });
    } else if (sale.state === 'awaitingFuel' && before?.state !== 'awaitingFuel' && sale.payments.length > 0) {
      await this.add(tx, { ...about, kind: 'prepayment', layout: format => prepaymentLayout(sale, format) });
    } else if (about.cashMoved) {
      tx.onCommit(() => this.deps.printing.afterCommit(null, true));
    }
  }

  async addCorrection(tx: Transaction, sale: Sale, record: SaleVoid | GoodsReturn): Promise<StoredReceipt> {
    const balance = await this.pointsBalance(tx, sale);
    const about = { subjectId: sale.id, cashMoved: record.refunds.some(isCash) };
    return 'lines' in record
      ? this.add(tx, { ...about, kind: 'return', layout: format => returnLayout(sale, record, balance, format) })
      : this.add(tx, { ...about, kind: 'void', layout: format => voidLayout(sale, record, balance, format) });
  }

  addTopUp(tx: Transaction, topUp: TopUp, account: ToppedUpAccount): Promise<StoredReceipt> {
    return this.add(tx, {
      kind: 'topUp',
      subjectId: topUp.id,
      cashMoved: isCash(topUp),
      layout: format => topUpLayout(topUp, account, format),
    });
  }

  addCashMovement(tx: Transaction, movement: CashMovement, sale: Sale | null): Promise<StoredReceipt> {
    const subjectId = sale?.id ?? movement.id;
    return this.add(tx, { kind: 'cashMovement', subjectId, cashMoved: true, layout: format => cashMovementLayout(movement, sale, format) });
  }

  async add(tx: Transaction, { kind, subjectId, cashMoved, layout }: Issue): Promise<StoredReceipt> {
    const { clock, printing } = this.deps;
    const receipt = { ...this.framed(layout), ...(KEPT_BY_STATION.includes(kind) && { footer: [] }) };
    const stored = await ReceiptRepository.add(tx, { kind, subjectId, at: clock.now(), receipt });
    tx.onCommit(() => {
      this.store.setState(({ recent }) => ({ recent: [stored, ...recent].slice(0, KEPT_IN_MEMORY) }));
      printing.afterCommit(stored, cashMoved);
    });
    return stored;
  }

  testPage(operator: Actor): Receipt {
    return this.framed(format => testPageLayout({ at: this.deps.clock.now(), operator }, format));
  }

  private framed(layout: Issue['layout']): Receipt {
    const station = this.deps.stationCache.requireStation();
    const { name, address, taxNumber, footer } = station.seller;
    const till = this.deps.session.store.getState().device;
    const format = formatFor(station);
    const { at, operator, facts = [], sections, ...heading } = layout(format);
    const issued = section([
      ...facts,
      row(t('paper.time'), format.dateTime(at)),
      till && row(t('paper.till'), till.name),
      row(t('paper.operator'), operator.name),
    ]);
    return {
      ...heading,
      seller: name || station.name,
      sellerDetails: [...linesOf(address), ...(taxNumber ? [t('paper.taxNumber', { taxNumber })] : [])],
      sections: [issued, ...sections].filter(({ rows }) => rows.length > 0),
      footer: linesOf(footer),
    };
  }

  /** The record is already in the outbox, so the cached balance includes it. */
  private async pointsBalance(reader: Reader, { customerId }: Sale): Promise<number | null> {
    return customerId === null ? null : ((await this.deps.balances.card(reader, customerId))?.customer.pointsBalance ?? null);
  }
}
