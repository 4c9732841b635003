import { catalogueRoutes } from '../catalogue/routes';
import { customerRoutes } from '../customers/routes';
import type { Routes } from '../http/routes';
import { importRoutes } from '../imports/routes';
import { promotionRoutes } from '../promotions/routes';
import { statementRoutes } from '../statements/routes';

export const managementRoutes: Routes = async (app, { db, settings }) => {
  for (const routes of [catalogueRoutes, promotionRoutes, customerRoutes, statementRoutes, importRoutes])
    await app.register(routes, { db, settings });
};
