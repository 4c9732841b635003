/** UPC-A, EAN-13 and GTIN-14 spell one article with more or fewer leading zeros, and scanners disagree on which to report. */
export function barcodeKey(barcode: string): string {
  const code = barcode.trim();
  return /^(\d{8}|\d{12,14})$/.test(code) ? code.padStart(14, '0') : code.toUpperCase();
}

/** A card or coupon code as it is stored. Leading zeros count; spaces and letter case do not. */
export function codeKey(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}

/** A phone-style identifier without its punctuation, or null if the text is not one. */
export function phoneKey(text: string): string | null {
  const digits = text.replace(/[\s()+./\u2010-\u2015-]/g, '');
  return /^\d{6,15}$/.test(digits) ? digits : null;
}

/** Text without letter case or accents, for searching. */
export function searchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
