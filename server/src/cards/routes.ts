import type { Routes } from '../http/routes';

export const cardRoutes: Routes = async () => {};
