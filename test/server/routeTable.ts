// Who may call each route. It is written out here, and not read from the routes, so that a wrong declaration fails a test.

const AT_A_TILL = ['cashier at a till', 'supervisor at a till', 'admin at a till', 'admin who left the till'];
const ADMINS = ['admin', 'admin at a till', "admin at another station's till"];
const STAFF = [...AT_A_TILL, ...ADMINS, 'cashier', 'supervisor', 'admin at a revoked till', 'admin without a station'];
const SIGNED_IN = [...STAFF, 'admin with a first password'];

export const ROUTE_TABLE = [
  {
    callers: [...SIGNED_IN, 'no token', 'till without a token', 'unknown token', 'deactivated admin'],
    routes: [
      'GET /health',
      'GET /ready',
      'GET /openapi.json',
      'POST /auth/login',
      'POST /auth/invitation',
      'POST /auth/reset-code',
      'POST /auth/reset',
    ],
  },
  { callers: SIGNED_IN, routes: ['POST /auth/logout', 'POST /auth/step-down', 'POST /auth/password'] },
  { callers: STAFF, routes: ['POST /auth/pin'] },
  { callers: [...ADMINS, 'admin at a revoked till', 'admin without a station'], routes: ['POST /stations/bind'] },
  { callers: [...AT_A_TILL, 'admin at a revoked till'], routes: ['POST /sync/outbox'] },
  {
    callers: AT_A_TILL,
    routes: [
      ...['GET /sync/catalogue', 'GET /sync/received', 'GET /station/controller-key', 'PUT /station/controller-key'],
      ...[
        'GET /customers/by-code/:code',
        'GET /coupons/:code',
        'GET /accounts/:id/available',
        'PUT /holds/:saleId',
        'DELETE /holds/:saleId',
      ],
      ...['POST /cards', 'GET /cards/:customerId', 'GET /cards/:customerId/activity', 'POST /cards/:customerId/replacement'],
      'POST /sales/:id/receipt-mail',
    ],
  },
  { callers: [...ADMINS, 'supervisor', 'supervisor at a till'], routes: ['GET /shifts/:id/totals'] },
  {
    callers: ADMINS,
    routes: [
      ...['GET /station', 'PUT /station', 'GET /station/progress', 'GET /devices', 'POST /devices/:id/revocation'],
      ...['GET /staff', 'POST /staff', 'GET /staff/:id', 'PUT /staff/:id'],
      ...['POST /staff/:id/invitation', 'POST /staff/:id/first-password', 'DELETE /staff/:id/pin'],
      ...['GET /reports/takings', 'GET /reports/takings/csv', 'GET /reports/shifts', 'GET /reports/shifts/csv', 'GET /reports/points'],
      ...['GET /attention', 'POST /attention/:id/closure', 'GET /audit', 'GET /audit/csv'],
      ...['GET /products', 'POST /products', 'GET /products/:id', 'PUT /products/:id'],
      ...['GET /products/:id/prices', 'POST /products/:id/prices', 'DELETE /products/:id/prices/:from'],
      ...['GET /discount-rules', 'POST /discount-rules', 'GET /discount-rules/:id', 'PUT /discount-rules/:id'],
      ...['GET /issued-coupons', 'POST /issued-coupons', 'GET /issued-coupons/:id', 'PUT /issued-coupons/:id'],
      ...['GET /coupon-batches', 'POST /coupon-batches', 'GET /coupon-batches/:id', 'PUT /coupon-batches/:id'],
      ...['GET /coupon-batches/:id/codes', 'GET /coupon-batches/:id/csv'],
      ...['GET /customers', 'POST /customers', 'GET /customers/:id', 'PUT /customers/:id'],
      ...['GET /customers/:id/points', 'POST /customers/:id/points'],
      ...['POST /accounts', 'GET /accounts/:id', 'PUT /accounts/:id', 'GET /accounts/:id/entries'],
      ...['POST /accounts/:id/payments', 'POST /accounts/:id/corrections', 'POST /accounts/:id/statement/mail'],
      ...['GET /accounts/:id/statement', 'GET /accounts/:id/statement/page', 'GET /accounts/:id/statement/csv'],
      ...['POST /imports', 'GET /imports/:id', 'POST /imports/:id/preview', 'POST /imports/:id/run'],
    ],
  },
];
