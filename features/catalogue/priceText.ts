import type { Product } from '@pumpside/domain/catalogue';
import type { Format } from '@/shared/locales/createFormat';

export const priceText = (format: Format, { kind }: Pick<Product, 'kind'>, price: number): string =>
  kind === 'fuel' ? format.unitPrice(price) : format.piecePrice(price);
