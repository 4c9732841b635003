import type { Instant } from '@pumpside/domain/fields';
import { mailTexts, type MailTexts } from '../mail/mailTexts';
import type { FullStatement } from './queries';

export interface Wording {
  t: MailTexts;
  language: string;
  /** Cents or centilitres. */
  figure(hundredths: number): string;
  moment(at: Instant): string;
  /** Fills the texts that speak of the whole statement. */
  facts: Record<'name' | 'seller' | 'from' | 'to' | 'currency' | 'closing', string>;
}

export function wordingOf({ holder, issuer, period, closing }: FullStatement, language: string): Wording {
  const numbers = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });
  const days = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const moments = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeStyle: 'short', timeZone: holder.timeZone });
  const figure = (hundredths: number): string => numbers.format(hundredths / 100 + 0);
  return {
    t: mailTexts(language),
    language,
    figure,
    moment: at => moments.format(new Date(at)),
    facts: {
      name: holder.name,
      seller: issuer.seller.name || issuer.name,
      from: days.format(new Date(period.from)),
      to: days.format(new Date(period.to)),
      currency: issuer.currency,
      closing: figure(closing),
    },
  };
}
