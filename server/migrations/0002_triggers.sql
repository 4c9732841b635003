-- Tills pull by updated_at. It is the time of the write and not of its transaction's start: see safeSince.
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := date_trunc('milliseconds', clock_timestamp());
  RETURN NEW;
END $$;
CREATE TRIGGER stamp_change BEFORE UPDATE ON station FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp_change BEFORE UPDATE ON station_product FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp_change BEFORE UPDATE ON discount_rule FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp_change BEFORE UPDATE ON coupon FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp_change BEFORE UPDATE ON customer FOR EACH ROW EXECUTE FUNCTION stamp_change();
CREATE TRIGGER stamp_change BEFORE UPDATE ON account FOR EACH ROW EXECUTE FUNCTION stamp_change();
--> statement-breakpoint

-- A till gets a product together with its prices, so a change to either marks the range as changed.
CREATE FUNCTION mark_product_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE station_product SET updated_at = DEFAULT WHERE product_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER mark_changed AFTER UPDATE ON product FOR EACH ROW EXECUTE FUNCTION mark_product_changed();
--> statement-breakpoint

-- EXECUTE plans for each call, since the same trigger serves one price and an import of 200,000.
CREATE FUNCTION mark_prices_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE 'UPDATE station_product SET updated_at = DEFAULT WHERE (station_id, product_id) IN (SELECT station_id, product_id FROM written)';
  RETURN NULL;
END $$;
CREATE TRIGGER mark_added AFTER INSERT ON price REFERENCING NEW TABLE AS written FOR EACH STATEMENT EXECUTE FUNCTION mark_prices_changed();
CREATE TRIGGER mark_changed AFTER UPDATE ON price REFERENCING NEW TABLE AS written FOR EACH STATEMENT EXECUTE FUNCTION mark_prices_changed();
--> statement-breakpoint

-- The argument names the column that identifies the record.
CREATE FUNCTION keep_former_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO former_terms (subject, record) VALUES (to_jsonb(OLD) ->> TG_ARGV[0], to_jsonb(OLD) - 'card_code' - 'phone');
  RETURN NULL;
END $$;
CREATE TRIGGER keep_former_terms AFTER UPDATE OF tax_rate ON station FOR EACH ROW
  WHEN ((OLD.tax_rate) IS DISTINCT FROM (NEW.tax_rate))
  EXECUTE FUNCTION keep_former_terms('id');
CREATE TRIGGER keep_former_terms AFTER UPDATE OF tax_rate ON station_product FOR EACH ROW
  WHEN ((OLD.tax_rate) IS DISTINCT FROM (NEW.tax_rate))
  EXECUTE FUNCTION keep_former_terms('product_id');
CREATE TRIGGER keep_former_terms AFTER UPDATE OF kind, value, product_id, tier ON discount_rule FOR EACH ROW
  WHEN ((OLD.kind, OLD.value, OLD.product_id, OLD.tier) IS DISTINCT FROM (NEW.kind, NEW.value, NEW.product_id, NEW.tier))
  EXECUTE FUNCTION keep_former_terms('id');
CREATE TRIGGER keep_former_terms AFTER UPDATE OF kind, value, product_id, min_total ON coupon FOR EACH ROW
  WHEN ((OLD.kind, OLD.value, OLD.product_id, OLD.min_total) IS DISTINCT FROM (NEW.kind, NEW.value, NEW.product_id, NEW.min_total))
  EXECUTE FUNCTION keep_former_terms('code');
CREATE TRIGGER keep_former_terms AFTER UPDATE OF tier ON customer FOR EACH ROW
  WHEN ((OLD.tier) IS DISTINCT FROM (NEW.tier))
  EXECUTE FUNCTION keep_former_terms('id');
--> statement-breakpoint

CREATE FUNCTION note_approver_removed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.approved_until := clock_timestamp();
  RETURN NEW;
END $$;
CREATE TRIGGER note_approver_removed BEFORE UPDATE OF role, active ON employee FOR EACH ROW
  WHEN (OLD.active AND OLD.role <> 'cashier' AND NOT (NEW.active AND NEW.role <> 'cashier'))
  EXECUTE FUNCTION note_approver_removed();
--> statement-breakpoint

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entry FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON points_entry FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON account_entry FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON received_item FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

-- Reports read these sums and never the sales. They count as shiftTotals does, so that they agree with the Z-reports.
CREATE FUNCTION add_sale_to_takings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  paid bigint := NEW.cash + NEW.card + NEW.client_account + NEW.commercial_account;
  -- These four are factors: 1 adds the sale, and -1 takes it out again.
  standing int := (NOT NEW.voided)::int - coalesce((NOT OLD.voided)::int, 0);
  undone int := NEW.voided::int - coalesce(OLD.voided::int, 0);
  lost int := standing * (NEW.write_off_kind IS NOT NULL AND paid = 0 AND NEW.points_redeemed = 0)::int;
  sold int := standing - lost;
BEGIN
  -- A prepayment that took no fuel and no goods is no sale.
  IF NEW.subtotal = 0 THEN
    IF NOT EXISTS (SELECT FROM sale_line WHERE sale_id = NEW.id) THEN RETURN NULL; END IF;
  END IF;
  INSERT INTO takings AS sums (
    station_id, day, hour, shift_id, operator_id, grade_id,
    sales, cash, card, client_account, commercial_account,
    volume, fuel_amount, discounts, tax, points_redeemed,
    written_off, volume_written_off, voided)
  VALUES (
    NEW.station_id, NEW.day, NEW.hour, NEW.shift_id, NEW.operator_id, coalesce(NEW.fuel_product_id, ''),
    sold, sold * NEW.cash, sold * NEW.card, sold * NEW.client_account, sold * NEW.commercial_account,
    sold * NEW.fuel_volume, sold * NEW.fuel_amount, sold * NEW.discount_total, sold * NEW.tax_total, sold * NEW.points_redeemed,
    standing * NEW.written_off, lost * NEW.fuel_volume, undone * paid)
  ON CONFLICT ON CONSTRAINT takings_pk DO UPDATE SET
    sales = sums.sales + excluded.sales,
    cash = sums.cash + excluded.cash,
    card = sums.card + excluded.card,
    client_account = sums.client_account + excluded.client_account,
    commercial_account = sums.commercial_account + excluded.commercial_account,
    volume = sums.volume + excluded.volume,
    fuel_amount = sums.fuel_amount + excluded.fuel_amount,
    discounts = sums.discounts + excluded.discounts,
    tax = sums.tax + excluded.tax,
    points_redeemed = sums.points_redeemed + excluded.points_redeemed,
    written_off = sums.written_off + excluded.written_off,
    volume_written_off = sums.volume_written_off + excluded.volume_written_off,
    voided = sums.voided + excluded.voided;
  RETURN NULL;
END $$;
CREATE TRIGGER add_to_takings AFTER INSERT OR UPDATE OF voided ON sale FOR EACH ROW EXECUTE FUNCTION add_sale_to_takings();
--> statement-breakpoint

CREATE FUNCTION add_return_to_takings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO takings AS sums (
    station_id, day, hour, shift_id, operator_id, grade_id,
    cash, card, client_account, commercial_account, returned, tax)
  VALUES (
    NEW.station_id, NEW.day, NEW.hour, NEW.shift_id, '', '',
    -NEW.cash, -NEW.card, -NEW.client_account, -NEW.commercial_account, NEW.total,
    (SELECT -coalesce(sum((line ->> 'amount')::bigint), 0) FROM jsonb_array_elements(NEW.record -> 'tax') AS line))
  ON CONFLICT ON CONSTRAINT takings_pk DO UPDATE SET
    cash = sums.cash + excluded.cash,
    card = sums.card + excluded.card,
    client_account = sums.client_account + excluded.client_account,
    commercial_account = sums.commercial_account + excluded.commercial_account,
    returned = sums.returned + excluded.returned,
    tax = sums.tax + excluded.tax;
  RETURN NULL;
END $$;
CREATE TRIGGER add_to_takings AFTER INSERT ON goods_return FOR EACH ROW EXECUTE FUNCTION add_return_to_takings();
