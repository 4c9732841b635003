import { changePrice, type ManagedProduct } from '@pumpside/domain/api/products';
import { priceAt } from '@pumpside/domain/catalogue';
import type { UnitPrice } from '@pumpside/domain/money';
import { addDays, daySchema, instantIn } from '@pumpside/domain/period';
import { isLargeJump } from '@pumpside/domain/priceJump';
import { useState } from 'react';
import { z } from 'zod';
import { useCalendar } from '@/features/management/hooks/useCalendar';
import { useEditor, type Editor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useSecondLook, type SecondLook } from '@/features/management/hooks/useSecondLook';
import { useServer } from '@/features/management/hooks/useServer';
import { typedUnitPrice } from '@/shared/forms/typed';

export type PricedProduct = ManagedProduct & { price: UnitPrice };
export const isPriced = (product: ManagedProduct): product is PricedProduct => product.price !== null;

type PriceForm = Record<'price' | 'day' | 'time', string> & { when: 'now' | 'later' };

const schema = z.discriminatedUnion('when', [
  z.object({ when: z.literal('now'), price: typedUnitPrice }),
  z.object({ when: z.literal('later'), price: typedUnitPrice, day: daySchema, time: z.iso.time() }),
]);
type Change = z.output<typeof schema>;

interface PriceChange {
  editor: Editor<PriceForm, Change>;
  look: SecondLook;
}

export function usePriceChange(product: PricedProduct, onSaved: () => void): PriceChange {
  const call = useServer();
  const id = useRequestId();
  const { today, timeZone } = useCalendar();
  const [values] = useState<PriceForm>({ price: '', when: 'now', day: addDays(today, 1), time: '06:00' });
  const look = useSecondLook();

  const editor = useEditor({
    schema: schema as z.ZodType<Change, PriceForm>,
    values,
    async save(change) {
      const { price } = change;
      const from = change.when === 'now' ? null : instantIn(timeZone, `${change.day}T${change.time}`);
      const before = from === null ? product.price : priceAt(product, from);
      const large = isLargeJump(product.kind, before, price);
      if (large && !look.passes({ before, after: price })) return false;
      await call(changePrice, { params: { id: product.id }, body: { id, version: product.version, price, from, jumpConfirmed: large } });
      onSaved();
    },
    refusals: { timeHasPassed: 'day', fuelIsFree: 'price' },
  });

  return { editor, look };
}
