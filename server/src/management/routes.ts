import type { Routes } from '../http/routes';

export const managementRoutes: Routes = async () => {};
