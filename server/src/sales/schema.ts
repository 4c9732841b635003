import type { GoodsReturn, SaleVoid } from '@pumpside/domain/counter/corrections';
import type { Percent, Quantity, UnitPrice } from '@pumpside/domain/money';
import type { Payment, PayMethod } from '@pumpside/domain/sale/payment';
import type { SaleLine, Settlement, WriteOff } from '@pumpside/domain/sale/sale';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { money, volume, whole } from '../database/columns';
import { inShift } from '../shifts/schema';

/** When it happened in the station's time zone, so that a report converts no times. */
const localTime = () => ({ day: date().notNull(), hour: smallint().notNull() });

const byMethod = () => ({
  cash: money().notNull(),
  card: money().notNull(),
  clientAccount: money().notNull(),
  commercialAccount: money().notNull(),
});

/** One row holds what reports add up, so they need no join. `readSale` gives the whole record. */
export const sale = pgTable(
  'sale',
  {
    ...inShift(),
    ...localTime(),
    /** The received item that holds the whole record. */
    itemId: uuid().notNull(),
    /** As it is printed. */
    receiptNumber: text(),
    operatorId: text().notNull(),
    customerId: text(),
    accountId: text(),
    settlement: text().$type<Settlement>(),
    /** The only column that ever changes. */
    voided: boolean().notNull(),
    subtotal: money().notNull(),
    discountTotal: money().notNull(),
    pointsRedeemed: whole().notNull(),
    pointsEarned: whole().notNull(),
    total: money().notNull(),
    taxTotal: money().notNull(),
    payMethod: text().$type<PayMethod>(),
    /** Payments less refunds, claimed or not. With `waived` and `writtenOff` they add up to `total`. */
    ...byMethod(),
    waived: money().notNull(),
    writtenOff: money().notNull(),
    writeOffKind: text().$type<WriteOff['kind']>(),
    fuelProductId: text(),
    fuelVolume: volume().notNull(),
    /** The fuel line after discounts. */
    fuelAmount: money().notNull(),
    nozzleId: text(),
    deliveryId: uuid(),
    /** How many sales had the delivery before this one. Being unique, it makes two that arrive together notice each other. */
    deliveryUse: integer().notNull(),
  },
  table => [
    index('sale_station_day').on(table.stationId, table.day),
    index('sale_shift').on(table.shiftId),
    uniqueIndex('sale_delivery')
      .on(table.deliveryId, table.deliveryUse)
      .where(sql`delivery_id is not null`),
    index('sale_written_off')
      .on(table.stationId, table.at)
      .where(sql`write_off_kind is not null`),
  ]
);

const ofSale = () => ({
  saleId: uuid()
    .notNull()
    .references(() => sale.id),
  position: smallint().notNull(),
});

export const saleLine = pgTable(
  'sale_line',
  {
    ...ofSale(),
    productId: text().notNull(),
    kind: text().$type<SaleLine['kind']>().notNull(),
    quantity: integer().$type<Quantity>().notNull(),
    unitPrice: integer().$type<UnitPrice>().notNull(),
    taxRate: integer().$type<Percent>().notNull(),
    discount: money().notNull(),
    /** After discounts. */
    net: money().notNull(),
  },
  table => [primaryKey({ columns: [table.saleId, table.position] })]
);

export const payment = pgTable(
  'payment',
  {
    ...ofSale(),
    kind: text({ enum: ['payment', 'refund', 'unclaimedRefund'] }).notNull(),
    method: text().$type<Payment['method']>().notNull(),
    /** A refund's is negative. */
    amount: money().notNull(),
    approvalCode: text(),
  },
  table => [primaryKey({ columns: [table.saleId, table.position] })]
);

export const saleVoid = pgTable(
  'sale_void',
  { ...inShift(), saleId: uuid().notNull().unique('sale_void_sale'), record: jsonb().$type<SaleVoid>().notNull() },
  table => [index('sale_void_shift').on(table.shiftId)]
);

export const goodsReturn = pgTable(
  'goods_return',
  {
    ...inShift(),
    ...localTime(),
    saleId: uuid().notNull(),
    receiptNumber: text().notNull(),
    /** The money that went back, in all and by method. */
    total: money().notNull(),
    ...byMethod(),
    record: jsonb().$type<GoodsReturn>().notNull(),
  },
  table => [
    index('goods_return_sale').on(table.saleId),
    index('goods_return_shift').on(table.shiftId),
    index('goods_return_station_day').on(table.stationId, table.day),
  ]
);
