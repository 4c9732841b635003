import * as accounts from '@pumpside/domain/api/accounts';
import * as customers from '@pumpside/domain/api/customers';
import { enroll } from '../cards/enroll';
import { transaction } from '../database/connect';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { applyOnce } from '../management/applyOnce';
import { serve } from '../management/serve';
import { addAccount, editAccount, readAccount } from './accounts';
import { addCorrection, addPayment, changePoints } from './balances';
import { editCustomer } from './editCustomer';
import { readAccountEntries, readPointsEntries } from './entries';
import { readCustomer, readCustomers } from './queries';

export const customerRoutes: Routes = async (app, { db }) => {
  serve(app, customers.listCustomers, ({ query }) => readCustomers(db, query));
  serve(app, customers.getCustomer, ({ params }) => readCustomer(db, params.id));
  serve(app, customers.listPoints, ({ params, query }) => readPointsEntries(db, params.id, query));

  serve(app, customers.createCustomer, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, body, tx => enroll(tx, manager, body));
    return readCustomer(db, body.id);
  });

  serve(app, customers.updateCustomer, async ({ params: { id }, body, caller }) => {
    await transaction(db, tx => editCustomer(tx, staffOf({ caller }), id, body));
    return readCustomer(db, id);
  });

  serve(app, customers.adjustPoints, ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    return applyOnce(db, manager, { ...body, customerId: id }, tx => changePoints(tx, manager, id, body));
  });

  serve(app, accounts.getAccount, ({ params }) => readAccount(db, params.id));
  serve(app, accounts.listAccountEntries, ({ params, query }) => readAccountEntries(db, params.id, query));

  serve(app, accounts.openAccount, async ({ body, caller }) => {
    const manager = staffOf({ caller });
    await applyOnce(db, manager, body, tx => addAccount(tx, manager, body));
    return readAccount(db, body.id);
  });

  serve(app, accounts.updateAccount, async ({ params: { id }, body, caller }) => {
    await transaction(db, tx => editAccount(tx, staffOf({ caller }), id, body));
    return readAccount(db, id);
  });

  serve(app, accounts.receivePayment, ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    return applyOnce(db, manager, { ...body, accountId: id }, tx => addPayment(tx, manager, id, body));
  });

  serve(app, accounts.correctBalance, ({ params: { id }, body, caller }) => {
    const manager = staffOf({ caller });
    return applyOnce(db, manager, { ...body, accountId: id }, tx => addCorrection(tx, manager, id, body));
  });
};
