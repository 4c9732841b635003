import type { Routes } from '../http/routes';

export const officeRoutes: Routes = async () => {};
