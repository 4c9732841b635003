import { centilitres, cents } from '@pumpside/domain/money';
import { addCustomers } from '@pumpside/server/customers/addCustomers';
import { account } from '@pumpside/server/customers/schema';
import type { Transaction } from '@pumpside/server/database/connect';
import { postPoints, postToAccount } from '@pumpside/server/ledgers/post';
import { coupon, discountRule } from '@pumpside/server/promotions/schema';
import { ACCOUNTS, COUPONS, CUSTOMERS, GRADES, SAMPLE_STATION } from './codes';
import { GOODS, goodsId } from './goods';

const stationId = SAMPLE_STATION.id;
const fuel = Object.values(GRADES).map(({ id }) => id);
const RANGES = { diesel: [GRADES.diesel.id], fuel, all: [...fuel, ...GOODS.map(({ name }) => goodsId(name))] };

const inDays = (days: number): string => new Date(Date.now() + days * 86_400_000).toISOString();

export async function addSampleCustomers(tx: Transaction, timeZone: string): Promise<void> {
  const opening = { kind: 'opening', stationId, at: inDays(-60) } as const;
  await addCustomers(
    tx,
    Object.entries(CUSTOMERS).map(([key, customer]) => ({ ...customer, email: `${key}@customers.example` }))
  );
  for (const { id, points } of Object.values(CUSTOMERS)) if (points > 0) await postPoints(tx, { ...opening, customerId: id, points });

  for (const { owner, balance, creditLimit, dailyLimit, products, plates, ...rest } of Object.values(ACCOUNTS)) {
    await tx.insert(account).values({
      ...rest,
      customerId: CUSTOMERS[owner].id,
      creditLimit: cents(creditLimit),
      dailyVolumeLimit: dailyLimit && centilitres(dailyLimit),
      timeZone,
      allowedProductIds: RANGES[products],
      vehiclePlates: [...plates],
    });
    if (balance > 0) await postToAccount(tx, { ...opening, accountId: rest.id, amount: cents(balance) });
  }
}

export async function addSamplePromotions(tx: Transaction): Promise<void> {
  await tx.insert(discountRule).values([
    { id: 'rule-gold-fuel', stationId, tier: 'gold', kind: 'perLitre', value: 100, priority: 20 },
    { id: 'rule-silver-fuel', stationId, tier: 'silver', kind: 'perLitre', value: 50, priority: 20 },
    { id: 'rule-gold-shop', stationId, tier: 'gold', kind: 'percent', value: 5000, priority: 10 },
  ]);

  const usual = { stationId, kind: 'fixed', value: 500, validFrom: inDays(-30), validTo: inDays(365), singleUse: false } as const;
  await tx.insert(coupon).values([
    { ...usual, code: COUPONS.percent, kind: 'percent', value: 10_000 },
    { ...usual, code: COUPONS.fixed },
    { ...usual, code: COUPONS.productFree, kind: 'productFree', value: 100, productId: goodsId('Coffee') },
    { ...usual, code: COUPONS.singleUse, value: 300, singleUse: true, customerId: CUSTOMERS.gold.id },
    { ...usual, code: COUPONS.expired, validFrom: inDays(-120), validTo: inDays(-30) },
    { ...usual, code: COUPONS.notYetValid, validFrom: inDays(180) },
    { ...usual, code: COUPONS.alreadyUsed, singleUse: true, usedAt: inDays(-3) },
    { ...usual, code: COUPONS.belowMinimum, value: 1500, minTotal: cents(15_000) },
  ]);
}
