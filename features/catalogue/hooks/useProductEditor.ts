import {
  barcodeSchema,
  createProduct,
  minimumAgeSchema,
  productEditSchema,
  updateProduct,
  type ManagedProduct,
} from '@pumpside/domain/api/products';
import { z } from 'zod';
import { useEditor, type Editor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useServer } from '@/features/management/hooks/useServer';
import { blankOr, typedDecimal, typedPercent, typedUnitPrice } from '@/shared/forms/typed';
import { typedBriefly } from '@/features/management/typedBriefly';
import { useFormat } from '@/shared/hooks/useFormat';

const unpricedSchema = productEditSchema.extend({
  shortName: blankOr(productEditSchema.shape.shortName.unwrap()),
  barcode: blankOr(barcodeSchema),
  minimumAge: blankOr(typedDecimal(0, minimumAgeSchema)),
  taxRate: blankOr(typedPercent),
  price: typedUnitPrice,
});
export type ProductForm = z.input<typeof unpricedSchema>;
export type ProductEditor = Editor<ProductForm, z.output<typeof unpricedSchema>>;

/** Creates a product if given none. It asks for a price only until there is one, which is then changed on its own. */
export function useProductEditor(
  kind: ManagedProduct['kind'],
  product: ManagedProduct | null,
  onSaved?: (id: string) => void
): ProductEditor {
  const call = useServer();
  const format = useFormat();
  const id = useRequestId();
  const { price = null, taxRate = null } = product ?? {};
  return useEditor({
    schema: price === null ? unpricedSchema : unpricedSchema.extend({ price: z.string().transform(() => price) }),
    values: {
      name: product?.name ?? '',
      shortName: product?.shortName ?? '',
      barcode: product?.barcode ?? '',
      minimumAge: String(product?.minimumAge ?? ''),
      taxRate: taxRate === null ? '' : typedBriefly(format, taxRate, 3),
      price: '',
      active: price === null || Boolean(product?.active),
    },
    async save({ price, ...edit }) {
      const saved = product
        ? await call(updateProduct, { params: { id: product.id }, body: { ...edit, firstPrice: price, version: product.version } })
        : await call(createProduct, { body: { ...edit, id, kind, price } });
      onSaved?.(saved.id);
    },
    refusals: { barcodeTaken: 'barcode', gradeExists: 'name', fuelIsFree: 'price' },
  });
}
