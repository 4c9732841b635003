// What the sample station holds, for the dev entry point to print and for tests to type.

export const SAMPLE_STATION = {
  id: 'harbour-road',
  name: 'Harbour Road',
  currency: 'EUR',
  timeZone: 'Europe/Dublin',
  taxRate: 21_000,
  pumps: 8,
};

/** Every pump has these three nozzles. */
export const GRADES = {
  unleaded95: { id: 'unleaded-95', name: 'Unleaded 95', shortName: '95', nozzleNo: 1, price: 1799 },
  super98: { id: 'super-98', name: 'Super 98', shortName: '98', nozzleNo: 2, price: 1929 },
  diesel: { id: 'diesel', name: 'Diesel', shortName: 'Diesel', nozzleNo: 3, price: 1759 },
} as const;

/** Gold gets 0.10 off a litre and 5 % off goods, silver 0.05 off a litre. Nobody else gets a discount. */
export const CUSTOMERS = {
  basic: { id: 'customer-basic', cardCode: '7048213659027114', name: 'Basic Sample', tier: 'basic', points: 120, phone: '+1 202-555-0101' },
  silver: {
    id: 'customer-silver',
    cardCode: '7390561844720263',
    name: 'Silver Sample',
    tier: 'silver',
    points: 1000,
    phone: '+1 202-555-0102',
  },
  gold: { id: 'customer-gold', cardCode: '7725904138661507', name: 'Gold Sample', tier: 'gold', points: 2450, phone: '+1 202-555-0103' },
  saver: { id: 'customer-saver', cardCode: '7163378205914482', name: 'Points Saver', tier: 'basic', points: 10_000, phone: null },
  blocked: {
    id: 'customer-blocked',
    cardCode: '7581046297330859',
    name: 'Blocked Card',
    tier: 'basic',
    points: 40,
    phone: null,
    blocked: true,
  },
  client: { id: 'customer-client', cardCode: '7217659483005731', name: 'Client Sample', tier: 'basic', points: 0, phone: null },
  fleet: { id: 'customer-fleet', cardCode: '7934820176548396', name: 'Sample Haulage', tier: 'basic', points: 0, phone: null },
  courier: { id: 'customer-courier', cardCode: '7652197730284618', name: 'Sample Couriers', tier: 'basic', points: 0, phone: null },
  taxi: { id: 'customer-taxi', cardCode: '7806435912879045', name: 'Sample Taxis', tier: 'basic', points: 0, phone: null },
} as const;

/** Money is in cents and the daily limit in centilitres. */
export const ACCOUNTS = {
  client: {
    id: 'account-client',
    owner: 'client',
    type: 'client',
    balance: 10_000,
    creditLimit: 0,
    dailyLimit: null,
    products: 'all',
    plates: [],
  },
  fleet: {
    id: 'account-fleet',
    owner: 'fleet',
    type: 'commercial',
    balance: 150_000,
    creditLimit: 200_000,
    dailyLimit: 60_000,
    products: 'fuel',
    plates: ['HR-101', 'HR-102', 'HR-103'],
  },
  /** One vehicle and one product. */
  courier: {
    id: 'account-courier',
    owner: 'courier',
    type: 'commercial',
    balance: 50_000,
    creditLimit: 25_000,
    dailyLimit: 5000,
    products: 'diesel',
    plates: ['VAN-207'],
  },
  blocked: {
    id: 'account-blocked',
    owner: 'taxi',
    type: 'commercial',
    balance: 0,
    creditLimit: 50_000,
    dailyLimit: null,
    products: 'fuel',
    plates: ['TAXI-12'],
    blocked: true,
  },
} as const;

export const COUPONS = {
  /** 10 % off everything. */
  percent: 'TENPERCENT',
  /** 5.00 off. */
  fixed: 'FIVEOFF',
  /** One free Coffee, and rejected in a cart without one. */
  productFree: 'FREECOFFEE',
  /** 3.00 off, once. It is listed on the gold customer's card. */
  singleUse: 'WELCOME3',
  expired: 'LASTSEASON',
  notYetValid: 'NEXTSEASON',
  alreadyUsed: 'USEDONCE',
  /** 15.00 off a sale of 150.00 or more. */
  belowMinimum: 'BIGSHOP',
} as const;
