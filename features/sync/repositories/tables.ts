export const syncTables = `
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    version INTEGER NOT NULL,
    subject_id TEXT NOT NULL,
    depends_on TEXT,
    created_at TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    on_server INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    synced_at TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_state ON outbox (state, seq);
  CREATE INDEX outbox_subject ON outbox (subject_id, entity);
  CREATE INDEX outbox_synced ON outbox (synced_at) WHERE state = 'synced';

  CREATE TABLE own_spending (
    item_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    amount INTEGER NOT NULL,
    volume INTEGER NOT NULL,
    day TEXT,
    revision INTEGER,
    PRIMARY KEY (item_id, kind)
  ) WITHOUT ROWID;
  CREATE INDEX own_spending_subject ON own_spending (kind, subject_id);

  CREATE TABLE own_coupon_use (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    item_id TEXT NOT NULL,
    code TEXT NOT NULL,
    used_at TEXT,
    stage TEXT NOT NULL DEFAULT 'queued'
  );
  CREATE INDEX own_coupon_use_code ON own_coupon_use (code);
  CREATE INDEX own_coupon_use_item ON own_coupon_use (item_id);

  CREATE TABLE employee (id TEXT PRIMARY KEY, stale INTEGER NOT NULL, doc TEXT NOT NULL);
  CREATE TABLE nozzle (id TEXT PRIMARY KEY, stale INTEGER NOT NULL, doc TEXT NOT NULL);
  CREATE TABLE discount_rule (id TEXT PRIMARY KEY, active INTEGER NOT NULL, stale INTEGER NOT NULL, doc TEXT NOT NULL);

  CREATE TABLE product (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    active INTEGER NOT NULL,
    barcode_key TEXT,
    search_key TEXT NOT NULL,
    stale INTEGER NOT NULL,
    doc TEXT NOT NULL
  );
  CREATE INDEX product_barcode ON product (barcode_key) WHERE barcode_key IS NOT NULL;
  CREATE INDEX product_search ON product (kind, active, search_key);

  CREATE TABLE coupon (id TEXT PRIMARY KEY, customer_id TEXT, stale INTEGER NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX coupon_customer ON coupon (customer_id) WHERE customer_id IS NOT NULL;

  CREATE TABLE account (id TEXT PRIMARY KEY, customer_id TEXT NOT NULL, revision INTEGER NOT NULL, stale INTEGER NOT NULL, doc TEXT NOT NULL);
  CREATE INDEX account_customer ON account (customer_id);

  CREATE TABLE customer (
    id TEXT PRIMARY KEY,
    card_code TEXT NOT NULL,
    phone TEXT,
    revision INTEGER NOT NULL,
    stale INTEGER NOT NULL,
    doc TEXT NOT NULL
  );
  CREATE INDEX customer_card ON customer (card_code);
  CREATE INDEX customer_phone ON customer (phone) WHERE phone IS NOT NULL
`;
