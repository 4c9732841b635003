import type { ListedCustomer } from '@pumpside/domain/api/customers';
import { phoneKey, searchKey } from '@pumpside/domain/codes';
import { lookupBy, overlaid, type Claim, type Decide } from './matching';
import { BadRow } from './Row';
import type { CustomerRow } from './understand';

export type Stored = ListedCustomer & { importedCard: string | null; version: number };

export interface Change {
  known: Stored;
  edited: Stored;
}

export const digitsOf = ({ phone }: { phone?: string | null }): string | null => (phone ? phoneKey(phone) : null);

/** A customer is known by card, then by phone, then by name and e-mail address. A name alone finds only someone who has nothing else. */
export function decideOnCustomers(stored: Stored[], claim: Claim): Decide<CustomerRow, Change> {
  const personKey = (person: CustomerRow | Stored): string => `${searchKey(person.name)} ${person.email ?? digitsOf(person)}`;
  const withCard = lookupBy(stored, known => known.cardCode);
  const withFormerCard = lookupBy(stored, known => known.importedCard);
  const withPhone = lookupBy(stored, digitsOf);
  const withPersonKey = lookupBy(stored, personKey);

  return item => {
    const { row, name, email, phone, cardCode, tier, blocked } = item;
    const digits = digitsOf(item);
    const isSamePerson = (known: Stored): boolean => searchKey(known.name) === searchKey(name) || known.email === email;
    const [phoneOwner] = withPhone(digits);
    const [holder] = [...withCard(cardCode), ...withFormerCard(cardCode)];
    const [known, rival] = cardCode ? [holder] : phoneOwner && isSamePerson(phoneOwner) ? [phoneOwner] : withPersonKey(personKey(item));
    if (rival) throw new BadRow({ cause: 'severalMatch', value: name });
    // Renaming the holder would hand their points and accounts to someone else.
    if (holder && holder !== phoneOwner && !isSamePerson(holder)) throw new BadRow({ cause: 'cardTaken', value: cardCode });
    if (phoneOwner && phoneOwner !== known) throw new BadRow({ cause: 'phoneTaken', value: phone });
    claim(row, [cardCode ? `card ${cardCode}` : personKey(item), digits, known?.id]);
    if (!known) return 'added';
    const edited = overlaid(known, { name, email, phone, tier, blocked });
    return edited ? { known, edited } : 'unchanged';
  };
}
