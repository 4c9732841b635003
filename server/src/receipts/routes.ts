import { mailReceipt } from '@pumpside/domain/api/mail';
import { receiptHtml } from '@pumpside/domain/receipts/html';
import { receiptText } from '@pumpside/domain/receipts/text';
import type { Sale } from '@pumpside/domain/sale/sale';
import { and, eq, inArray } from 'drizzle-orm';
import { product } from '../catalogue/schema';
import { account } from '../customers/schema';
import type { Database } from '../database/connect';
import { only } from '../database/statement';
import { tillOf } from '../http/access';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { mailTexts } from '../mail/mailTexts';
import { sendMail } from '../mail/sendMail';
import { serve } from '../management/serve';
import { stationFields } from '../pull/fields';
import { readSale } from '../sales/readSale';
import { employee } from '../staff/schema';
import { device, station } from '../stations/schema';
import { countAttempt, forgiveAttempt } from '../throttle/attempts';
import { mailedReceipt, type TrustedWords } from './mailedReceipt';

async function wordsFor(db: Database, stationId: string, { lines, operator, accountUse, receiptNumber }: Sale): Promise<TrustedWords> {
  const productIds = lines.map(line => line.productId);
  const products = await db.select({ id: product.id, name: product.name }).from(product).where(inArray(product.id, productIds));
  const [cashier] = await db
    .select({ name: employee.displayName })
    .from(employee)
    .where(and(eq(employee.id, operator.id), eq(employee.stationId, stationId)));
  const [charged] = accountUse
    ? await db.select({ plates: account.vehiclePlates }).from(account).where(eq(account.id, accountUse.accountId))
    : [];
  return {
    station: only(await db.select(stationFields).from(station).where(eq(station.id, stationId))),
    productNames: new Map(products.map(({ id, name }) => [id, name])),
    operator: cashier?.name,
    plate: charged?.plates.find(plate => plate === accountUse?.plate),
    receiptNumber: receiptNumber && (await db.$count(device, eq(device.receiptPrefix, receiptNumber.prefix))) > 0 ? receiptNumber : null,
  };
}

export const receiptRoutes: Routes = async (app, { db, settings }) => {
  serve(app, mailReceipt, async request => {
    const { stationId, device: till } = tillOf(request);
    const { to, language } = request.body;
    const sale = await readSale(db, stationId, request.params.id);
    if (!sale) throw new HttpError(404, 'saleNotSynced', 'This sale has not reached the server yet.');
    if (sale.state === 'voided' || sale.writeOff) throw new HttpError(409, 'noReceiptToMail', 'This sale was voided or written off.');

    const perSale = { key: `receipt mails of ${sale.id}`, max: 3, seconds: 24 * 3600 };
    await countAttempt(db, perSale, { key: `receipt mails from ${till.id}`, max: 120, seconds: 3600 });

    const words = await wordsFor(db, stationId, sale);
    const receipt = mailedReceipt(sale, words, language);
    const subject = mailTexts(language)('receipt.subject', { station: words.station.name });
    await sendMail({ settings, log: request.log }, { to, subject, text: receiptText(receipt), html: receiptHtml(receipt) }).catch(
      async error => {
        await forgiveAttempt(db, perSale);
        throw error;
      }
    );
    return { done: true } as const;
  });
};
