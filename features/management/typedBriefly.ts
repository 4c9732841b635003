import type { Format } from '@/shared/locales/createFormat';

/** What a field for a rate or a quantity starts with: 21 and not 21.000. */
export const typedBriefly = (format: Format, value: number, places: 2 | 3): string => format.typed(value, places).replace(/[.,]?0*$/, '');
