import { decimalText, parseDecimal } from '@pumpside/domain/decimal';
import { cents, type Cents } from '@pumpside/domain/money';
import { redeemablePoints } from '@pumpside/domain/pricing/points';
import { Refusal } from '@pumpside/domain/refusal';
import { outstanding } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/shared/hooks/useServices';
import type { AccountOffer, Tender } from '../services/PaymentService';

export type Method = 'cash' | 'card' | 'points' | 'account';

interface Choice {
  method: Method;
  /** Null until the cashier types: the method then pays all that it can. */
  typed: string | null;
  accountId: string | null;
  plate: string | null;
}

export interface TenderForm {
  method: Method;
  due: Cents;
  /** The entry, and what it reads as: cents, or points. */
  text: string;
  figure: number | null;
  pointsCap: number;
  /** Undefined while the balances are being checked. */
  offers: AccountOffer[] | undefined;
  offer: AccountOffer | undefined;
  plate: string | null;
  choose(change: Partial<Choice>): void;
  take(): Promise<void>;
}

const START: Choice = { method: 'cash', typed: null, accountId: null, plate: null };

/** The next payment towards a sale. */
export function useTender(sale: Sale): TenderForm {
  const { payment, cart } = useServices();
  const [choice, setChoice] = useState(START);
  const due = outstanding(sale);
  const checked = useQuery({
    queryKey: ['accountOffers', sale.id, sale.customerId, due],
    queryFn: () => payment.accountOffers(sale.id),
    enabled: sale.customerId !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const { method } = choice;
  const offers = sale.customerId === null || checked.isError ? [] : checked.data;
  const offer = offers?.find(({ account }) => account.id === choice.accountId) ?? offers?.find(({ payable }) => payable > 0);
  const plates = offer?.account.vehiclePlates ?? [];
  const plate = plates.find(known => known === choice.plate || plates.length === 1) ?? null;
  const pointsCap = redeemablePoints(sale.customer?.pointsBalance ?? 0, cents(sale.subtotal - sale.discountTotal));
  const text =
    choice.typed ?? (method === 'points' ? String(pointsCap) : decimalText(method === 'account' ? (offer?.payable ?? 0) : due, 2));
  const figure = parseDecimal(text, method === 'points' ? 0 : 2);

  function tender(amount: Cents): Tender {
    if (method === 'cash') return { method, given: amount };
    if (method === 'card') return { method, amount };
    if (!offer) throw new Refusal('payment:refusal.noAccount');
    return { method: 'account', amount, accountId: offer.account.id, vehicle: { plate, odometer: null } };
  }

  return {
    ...{ method, due, text, figure, pointsCap, offers, offer, plate },
    choose: change => setChoice(before => ({ ...before, ...change })),
    async take() {
      if (due === 0) await payment.pay(sale.id, due, { method: 'none' });
      else if (figure === null) throw new Refusal('payment:refusal.notANumber');
      else if (method === 'points') await cart.change({ type: 'pointsRequested', points: Math.min(figure, pointsCap) });
      else await payment.pay(sale.id, due, tender(cents(figure)));
      // A quick cashier has already chosen how the rest is paid.
      setChoice(now => (now.method === method ? START : now));
    },
  };
}
