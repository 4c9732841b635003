import accounts from './accounts.json';
import api from './api.json';
import attention from './attention.json';
import audit from './audit.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import common from './common.json';
import controller from './controller.json';
import customers from './customers.json';
import forecourt from './forecourt.json';
import imports from './imports.json';
import loyalty from './loyalty.json';
import management from './management.json';
import payment from './payment.json';
import products from './products.json';
import promotions from './promotions.json';
import receipts from './receipts.json';
import reports from './reports.json';
import sales from './sales.json';
import scanner from './scanner.json';
import sell from './sell.json';
import selling from './selling.json';
import settings from './settings.json';
import shiftClose from './shift-close.json';
import shifts from './shifts.json';
import signIn from './sign-in.json';
import staff from './staff.json';
import station from './station.json';
import sync from './sync.json';

/** One namespace for each slice. Each other language is one file of this shape, listed in `languages.ts`. */
export const en = {
  accounts,
  api,
  attention,
  audit,
  cart,
  catalogue,
  common,
  controller,
  customers,
  forecourt,
  imports,
  loyalty,
  management,
  payment,
  products,
  promotions,
  receipts,
  reports,
  sales,
  scanner,
  sell,
  selling,
  settings,
  'shift-close': shiftClose,
  shifts,
  'sign-in': signIn,
  staff,
  station,
  sync,
};
