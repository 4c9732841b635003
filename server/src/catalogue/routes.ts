import {
  cancelPrice,
  changePrice,
  createProduct,
  getProduct,
  listPrices,
  listProducts,
  updateProduct,
} from '@pumpside/domain/api/products';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { applyOnce } from '../management/applyOnce';
import { serve } from '../management/serve';
import { cancelScheduledPrice, setPrice } from './prices';
import { addProduct, editProduct } from './products';
import { readPrices, readProduct, readProducts } from './queries';

export const catalogueRoutes: Routes = async (app, { db }) => {
  serve(app, listProducts, request => readProducts(db, staffOf(request), request.query));
  serve(app, getProduct, request => readProduct(db, staffOf(request), request.params.id));
  serve(app, listPrices, request => readPrices(db, staffOf(request), request.params.id, request.query));

  serve(app, createProduct, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, body, tx => addProduct(tx, manager, body));
    return readProduct(db, manager, body.id);
  });

  serve(app, updateProduct, async ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    await transaction(db, tx => editProduct(tx, manager, id, body));
    return readProduct(db, manager, id);
  });

  serve(app, changePrice, async ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, { id: body.id, productId: id, price: body.price, from: body.from }, tx => setPrice(tx, manager, id, body));
    return readProduct(db, manager, id);
  });

  serve(app, cancelPrice, async ({ params: { id, from }, caller }) => {
    await transaction(db, tx => cancelScheduledPrice(tx, staffOf({ caller }), id, from));
    return { done: true } as const;
  });
};
