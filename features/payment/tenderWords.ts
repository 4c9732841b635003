import { decimalText } from '@pumpside/domain/decimal';
import { paymentStarted } from '@pumpside/domain/sale/cartEvents';
import { likelyCash } from '@pumpside/domain/sale/likelyCash';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { TFunction } from 'i18next';
import type { Option } from '@/shared/components/Choices';
import type { Format } from '@/shared/locales/createFormat';
import type { Method, TenderForm } from './hooks/useTender';

type Translate = TFunction<'payment'>;

function whyNoPoints(sale: Sale, { pointsCap }: TenderForm, t: Translate): string | null {
  if (pointsCap === 0) return t('unavailable.noPoints');
  return paymentStarted(sale) ? t('unavailable.pointsFirst') : null;
}

function whyNoAccount({ offers, offer }: TenderForm, t: Translate): string | null {
  if (!offers) return t('unavailable.checking');
  return offer?.payable ? null : t(`unavailable.${offers[0]?.limit ?? 'noAccount'}`);
}

export function methodOptions(sale: Sale, form: TenderForm, t: Translate): Option<Method>[] {
  const noCustomer = !sale.customer && t('unavailable.noCustomer');
  return [
    { value: 'cash', label: t('method.cash') },
    { value: 'card', label: t('method.card') },
    { value: 'points', label: t('method.points'), disabledReason: noCustomer || whyNoPoints(sale, form, t) },
    { value: 'account', label: t('method.account'), disabledReason: noCustomer || whyNoAccount(form, t) },
  ];
}

interface EntryWords {
  hint: string;
  /** What the button that takes the payment says. */
  action: string;
  quick: { label: string; value: string }[];
}

export function entryWords({ method, due, figure, pointsCap }: TenderForm, t: Translate, format: Format): EntryWords {
  if (method === 'points') {
    const count = Math.min(figure ?? 0, pointsCap);
    return {
      hint: t(count === pointsCap ? 'points.atCap' : 'points.worth', { amount: count }),
      action: t('points.use', { count }),
      quick: [
        { label: t('quick.all'), value: String(pointsCap) },
        { label: t('quick.none'), value: '0' },
      ],
    };
  }
  const left = due - (figure ?? due);
  const choice = (label: string, amount: number): EntryWords['quick'][number] => ({ label, value: decimalText(amount, 2) });
  const quick = {
    cash: [choice(t('quick.exact'), due), ...likelyCash(due).map(amount => choice(format.quantity(amount), amount))],
    card: [choice(t('quick.all'), due), choice(t('quick.half'), Math.ceil(due / 2))],
    // Its vehicles take that row.
    account: [],
  }[method];
  return {
    hint: left > 0 ? t('leaves', { amount: left }) : method === 'cash' ? t('change', { amount: -left }) : left < 0 ? t('tooMuch') : '',
    action: method === 'card' ? t('card.start') : left > 0 ? t('takePart', { amount: figure }) : t('confirm'),
    quick,
  };
}
