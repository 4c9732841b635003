import { attentionRoutes } from '../attention/routes';
import { auditRoutes } from '../audit/routes';
import { codeRoutes } from '../codes/routes';
import type { Routes } from '../http/routes';
import { receiptRoutes } from '../receipts/routes';
import { reportRoutes } from '../reports/routes';
import { staffRoutes } from '../staff/routes';
import { deviceRoutes } from '../stations/deviceRoutes';
import { stationSettingsRoutes } from '../stations/settingsRoutes';

const PARTS = [codeRoutes, staffRoutes, deviceRoutes, stationSettingsRoutes, receiptRoutes, reportRoutes, attentionRoutes, auditRoutes];

export const officeRoutes: Routes = async (app, { db, settings }) => {
  for (const routes of PARTS) await app.register(routes, { db, settings });
};
