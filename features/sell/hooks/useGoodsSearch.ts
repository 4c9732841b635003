import { useState } from 'react';
import { showError } from '@/shared/hooks/toast';
import { useServices } from '@/shared/hooks/useServices';
import type { RingUp } from './useRingUp';

export interface GoodsSearch {
  text: string;
  /** The match that Enter adds, or -1 if Enter takes the text as a code. */
  marked: number;
  type(text: string): void;
  mark(index: number): void;
  submit(): void;
  scan(code: string): void;
}

const EMPTY = { text: '', marked: -1 };

/** The search-or-scan field, which is emptied when it closes. */
export function useGoodsSearch(open: boolean, { add, takeCode }: RingUp): GoodsSearch {
  const { productFinder } = useServices();
  const [{ text, marked }, setField] = useState(EMPTY);
  if (!open && (text !== '' || marked >= 0)) setField(EMPTY);

  async function submit(): Promise<void> {
    const product = (await productFinder.search(text)).products[marked];
    if (product) add(product);
    else if (text.trim() !== '') await takeCode(text.trim());
  }

  return {
    text,
    marked,
    // A card number may be a part of some product's barcode, so digits alone never choose a match.
    type: typed => setField({ text: typed, marked: /\p{L}/u.test(typed) ? 0 : -1 }),
    mark: index => setField({ text, marked: index }),
    submit: () => submit().catch(showError),
    scan: code => takeCode(code).catch(showError),
  };
}
