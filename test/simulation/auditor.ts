// The auditor imports nothing. It reads the databases with its own SQL and holds them against what the pumps and the people saw.

const sum = (items, pick) => items.reduce((total, item) => total + Number(pick(item)), 0);

async function* litres({ query, pumped }) {
  const recorded = await query(`
    select station_id, nozzle_id, fuel_volume as volume, delivery_id::text from sale where not voided and fuel_volume > 0
    union all
    select station_id, (record #>> '{delivery,pumpNo}') || '-' || (record #>> '{delivery,nozzleNo}'),
           (record #>> '{delivery,volume}')::int - (record ->> 'volumeRecorded')::int, null
    from review_item where record #>> '{resolution,saleId}' is null`);
  const place = ({ station_id, nozzle_id }) => `${station_id} nozzle ${nozzle_id}`;
  for (const nozzle of new Set([...pumped, ...recorded].map(place))) {
    const [flowed, booked] = [pumped, recorded].map(rows =>
      sum(
        rows.filter(row => place(row) === nozzle),
        row => row.volume
      )
    );
    if (flowed !== booked) yield `${nozzle} pumped ${flowed} cl and ${booked} cl are recorded`;
  }
  const deliveries = recorded.flatMap(row => row.delivery_id ?? []);
  if (new Set(deliveries).size < deliveries.length) yield 'a delivery is in two sales';
}

async function* receipts({ query, tills, seen }) {
  const rows = await query(`
    select receipt_number from sale union all select receipt_number from goods_return union all select receipt_number from top_up
    union all select receipt_number from dispute d where state in ('open', 'voided') and not exists (select from sale where item_id = d.item_id)`);
  const printed = tills.flatMap(till =>
    till.all(`SELECT doc ->> 'number' AS number FROM receipt WHERE kind IN ('sale', 'return', 'topUp')`)
  );
  for (const number of new Set([...seen.receipts, ...printed.map(row => row.number)])) {
    const copies = rows.filter(row => row.receipt_number === number).length;
    if (copies !== 1) yield `receipt ${number} is on the server ${copies} times`;
  }
}

async function* balances({ query, tills }) {
  const books = [
    ['customer', 'pointsBalance', 'points_balance', 'select sum(points) from points_entry where customer_id = id'],
    ['account', 'balance', 'balance', 'select sum(amount) from account_entry where account_id = id'],
  ];
  for (const [table, field, column, ledger] of books) {
    for (const { id, balance, entries } of await query(`select id, ${column} as balance, (${ledger}) as entries from ${table}`)) {
      if (balance !== Number(entries)) yield `${id} has ${balance} and its ledger adds up to ${entries}`;
      for (const till of tills) {
        const cached = JSON.parse(till.get(`SELECT doc FROM ${table} WHERE id = ?`, id)?.doc ?? '{}')[field];
        const own = sum(till.all('SELECT amount FROM own_spending WHERE subject_id = ?', id), row => row.amount);
        if (cached + own !== balance) yield `${id} has ${balance} and a till says ${cached + own}`;
      }
    }
  }
  const [{ points, money }] = await query(`select
    (select coalesce(sum(points), 0) from points_entry where kind in ('sale', 'void'))
      - (select coalesce(sum(points_earned - points_redeemed), 0) from sale where not voided) as points,
    (select coalesce(sum(amount), 0) from account_entry where kind in ('sale', 'void', 'topUp'))
      + (select coalesce(sum(client_account + commercial_account), 0) from sale where not voided) - (select coalesce(sum(amount), 0) from top_up) as money`);
  if (Number(points) !== 0 || Number(money) !== 0) yield `the ledgers differ from the sales by ${points} points and ${money} cents`;
}

async function* cash({ query, seen }) {
  const shifts = await query('select id, expected_cash from shift');
  for (const id of new Set([...seen.drawers.keys(), ...shifts.map(shift => shift.id)])) {
    const expected = shifts.find(shift => shift.id === id)?.expected_cash;
    if (expected !== seen.drawers.get(id)) yield `a shift expects ${expected} and its drawer held ${seen.drawers.get(id)}`;
  }
}

async function* overspending({ query, seen }) {
  const sales = await query(`
    select s.id, s.account_id, s.client_account + s.commercial_account as charged, s.points_redeemed, i.payload,
           array(select kind from flag where sale_id = s.id) as flags, s.voided
    from sale s join received_item i on i.id = s.item_id`);
  const overRan = ({ lines }) =>
    lines.some(
      line => line.presetValue && (line.presetMode === 'amount' ? line.amount + line.pumpRounding : line.quantity) > line.presetValue
    );
  const standing = sales.filter(sale => !sale.voided);
  const guarded = standing.filter(({ id, payload }) => seen.held.has(id) && !seen.excused.has(id) && !overRan(payload));

  const overdrafts = await query(`
    select sale_id, 'accountOverdrawn' as flag from account_entry e join account a on a.id = account_id
      where kind = 'sale' and amount < 0 and balance_after < -credit_limit
    union all select sale_id, 'pointsOverdrawn' from points_entry where kind = 'sale' and points < 0 and balance_after < 0`);
  for (const { sale_id, flag } of overdrafts)
    if (!sales.find(({ id }) => id === sale_id)?.flags.includes(flag)) yield `sale ${sale_id} lacks the flag ${flag}`;

  const accounts = await query(`
    select id, daily_volume_limit,
           credit_limit + (select coalesce(sum(amount), 0) from account_entry where account_id = id and kind not in ('sale', 'void')) as funds from account`);
  for (const { id, funds, daily_volume_limit } of accounts) {
    const own = guarded.filter(sale => sale.account_id === id);
    if (sum(own, sale => sale.charged) > funds) yield `${id} is overdrawn by sales that were all held`;
    const uses = own.map(({ payload }) => payload.accountUse);
    const usedOn = day =>
      sum(
        uses.filter(use => use.day === day),
        use => use.volume
      );
    if (uses.some(({ day }) => usedOn(day) > (daily_volume_limit ?? Infinity)))
      yield `${id} passed its daily limit in sales that were all held`;
  }
  for (const { id, gained } of await query(
    `select customer_id as id, sum(points) filter (where kind not in ('sale', 'void') and points > 0) as gained from points_entry group by 1`
  )) {
    const theirs = list => list.filter(({ payload }) => payload.customerId === id);
    if (sum(theirs(guarded), sale => sale.points_redeemed) > Number(gained) + sum(theirs(sales), sale => sale.payload.pointsEarned))
      yield `${id} spent points twice in sales that were all held`;
  }
  for (const { code } of await query('select code from coupon where single_use')) {
    const using = list => list.filter(({ payload }) => payload.couponCodes.includes(code));
    if (using(standing).filter(({ flags }) => !flags.includes('acceptedAtLoss')).length > 1) yield `${code} was reused without a flag`;
    if (using(guarded).length > 1) yield `${code} was reused by sales that were both held`;
  }
}

async function* leftovers({ query, tills }) {
  for (const till of tills) {
    for (const { entity, last_error } of till.all(`SELECT entity, last_error FROM outbox WHERE state <> 'synced'`))
      yield `a ${entity} is not synced: ${last_error}`;
    for (const { id } of till.all('SELECT id FROM sale WHERE receipt_no IS NULL')) yield `sale ${id} is still open`;
  }
  for (const { sale_id } of await query('select sale_id from hold where expires_at > now()')) yield `sale ${sale_id} still has a hold`;
}

/** Every violation, numbered by the check that found it. */
export async function audit(evidence): Promise<string[]> {
  const violations = [];
  for (const [index, check] of [litres, receipts, balances, cash, overspending, leftovers].entries()) {
    for await (const violation of check(evidence)) violations.push(`check ${index + 1}: ${violation}`);
  }
  return violations;
}
