import type { IMPORT_FIELDS, ImportField, ImportKind } from '@pumpside/domain/api/imports';
import { searchKey } from '@pumpside/domain/codes';

/** What tills and spreadsheets call each field. Of two columns, the one with the earlier title wins. */
const TITLES: { [Kind in ImportKind]: Record<(typeof IMPORT_FIELDS)[Kind][number], string> } = {
  products: {
    name: `product name, item name, article name, name, title, product description, item description, description, product, item, article,
      nombre, producto, descripcion, articulo, nom, libelle, designation, produit, artikelname, produktname, artikelbezeichnung,
      bezeichnung, produkt, artikel, nome, descrizione, prodotto`,
    price: `selling price, retail price, sales price, sell price, price, unit price, variant price, regular price, sale price, pvp,
      precio de venta, precio, prix de vente, prix, prix unitaire, verkaufspreis, vk preis, vk, preis, einzelpreis, prezzo`,
    barcode: `barcode, variant barcode, gtin, ean, ean 13, ean code, upc, upc code, upc ean, ean upc, upc ean isbn, codigo de barras,
      code barres, code barre, strichcode, codice a barre`,
    taxRate: 'tax rate, vat rate, tax percent, tax, vat, iva, tva, taux de tva, mwst, mwst satz, steuersatz, ust',
    minimumAge: 'minimum age, min age, age limit, age, edad minima, age minimum, mindestalter',
    onSale: 'available for sale, for sale, active, enabled, activo, actif, aktiv',
    variant: 'option 1 value, variant, variant name, variation name, variante',
    variant2: 'option 2 value',
    variant3: 'option 3 value',
    group: 'handle',
  },
  customers: {
    name: `customer name, full name, name, display name, client name, contact name, customer, client, nombre completo, nombre, cliente,
      nom complet, nom, kundenname, kunde, nome`,
    firstName: 'first name, given name, forename, prenom, vorname',
    lastName: 'last name, surname, family name, apellidos, apellido, nom de famille, nachname, cognome',
    email: 'email, email address, customer email, mail, correo electronico, correo, courriel, adresse email, email adresse',
    phone: `mobile, mobile phone, mobile number, cell phone, phone, phone number, phone no, telephone, tel, movil, telefono, portable,
      handy, mobil, telefon, telefonnummer`,
    cardCode: `card code, card number, card no, loyalty card, loyalty card number, loyalty number, card, customer code, barcode, tarjeta,
      numero de tarjeta, carte, numero de carte, kartennummer, kundenkarte, karte`,
    tier: 'tier, loyalty tier, level, nivel, niveau, stufe',
    points: 'points balance, points, loyalty points, puntos, punkte, punktestand, punti',
    blocked: 'blocked, bloqueado, bloque, gesperrt',
  },
};

/** A figure under such a title is not what the customer pays, whatever else the title says. */
const OTHER_FIGURE = /\b(excl\w*|exkl\w*|ex|without|before|net|netto|neto|ht|sin|ohne|cost|purchase|wholesale|old|cents?|ct|pence|p)\b/;
/** Says nothing about which field it is: a shop's name or a unit in brackets, a currency, or that tax is included. */
const ASIDE = /\(.*?\)|\[.*?\]|\b(in[ck]\w*\W+(vat|tax|mwst)|gross|brutto|ttc|(in )?(eur|usd|gbp|chf))\b/g;

const lettersOf = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, '');

/** For each field, the columns with its best title. More than one means that the titles do not settle it. */
export function matchTitles(kind: ImportKind, titles: string[]): Map<ImportField, number[]> {
  const keys = titles.map(title => {
    const words = searchKey(title.slice(0, 200).normalize('NFKC')).replaceAll('_', ' ');
    const key = lettersOf(words.replace(ASIDE, ''));
    return OTHER_FIGURE.test(words.replace(/\[.*?\]/g, '')) ? '' : key;
  });
  const matches = new Map<ImportField, number[]>();
  for (const [field, known] of Object.entries(TITLES[kind]) as [ImportField, string][]) {
    const best = known
      .split(',')
      .map(lettersOf)
      .find(title => keys.includes(title));
    if (best)
      matches.set(
        field,
        keys.flatMap((key, column) => (key === best ? [column] : []))
      );
  }
  return matches;
}
