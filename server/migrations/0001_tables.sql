CREATE TABLE "attention_note" (
	"item_id" text PRIMARY KEY NOT NULL,
	"actor" jsonb NOT NULL,
	"note" text NOT NULL,
	"at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entry" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entry_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"station_id" text,
	"actor_id" text NOT NULL,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"subject_name" text NOT NULL,
	"details" jsonb NOT NULL,
	"at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token" (
	"hash" text PRIMARY KEY NOT NULL,
	"employee_id" text NOT NULL,
	"stepped_down" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_terms" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "former_terms_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject" text NOT NULL,
	"record" jsonb NOT NULL,
	"ended_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "price_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"station_id" text NOT NULL,
	"product_id" text NOT NULL,
	"price" integer NOT NULL,
	"valid_from" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"set_by" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"cancelled_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "product" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"owner_station_id" text NOT NULL,
	"name" text NOT NULL,
	"short_name" text,
	"kind" text NOT NULL,
	"unit" text NOT NULL,
	"barcode" text,
	"minimum_age" integer,
	"barcode_key" text,
	"search_key" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "product_barcode" UNIQUE("barcode_key")
);
--> statement-breakpoint
CREATE TABLE "station_product" (
	"station_id" text NOT NULL,
	"product_id" text NOT NULL,
	"tax_rate" integer,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "station_product_station_id_product_id_pk" PRIMARY KEY("station_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "mailed_code" (
	"employee_id" text NOT NULL,
	"purpose" text NOT NULL,
	"sent_to" text NOT NULL,
	"hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "mailed_code_employee_id_purpose_pk" PRIMARY KEY("employee_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "account" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"customer_id" text NOT NULL,
	"type" text NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"credit_limit" bigint DEFAULT 0 NOT NULL,
	"daily_volume_limit" bigint,
	"time_zone" text NOT NULL,
	"allowed_product_ids" text[] DEFAULT '{}' NOT NULL,
	"any_product" boolean DEFAULT false NOT NULL,
	"vehicle_plates" text[] DEFAULT '{}' NOT NULL,
	"blocked" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "account_time_zone" CHECK (timestamptz '2000-01-01Z' at time zone time_zone is not null)
);
--> statement-breakpoint
CREATE TABLE "customer" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"card_code" text NOT NULL,
	"phone" text,
	"initials" text NOT NULL,
	"tier" text DEFAULT 'basic' NOT NULL,
	"points_balance" bigint DEFAULT 0 NOT NULL,
	"blocked" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "customer_card" UNIQUE("card_code")
);
--> statement-breakpoint
CREATE TABLE "customer_details" (
	"customer_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"imported_card" text,
	"search_key" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flag" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "flag_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"kind" text NOT NULL,
	"sale_id" uuid,
	"customer_id" text,
	"account_id" text,
	"details" jsonb NOT NULL,
	"raised_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"resolved_by" jsonb,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "nozzle" (
	"station_id" text NOT NULL,
	"id" text NOT NULL,
	"pump_no" integer NOT NULL,
	"nozzle_no" integer NOT NULL,
	"product_id" text NOT NULL,
	CONSTRAINT "nozzle_station_id_id_pk" PRIMARY KEY("station_id","id")
);
--> statement-breakpoint
CREATE TABLE "review_item" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid,
	"reason" text NOT NULL,
	"raised_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hold" (
	"sale_id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"customer_id" text,
	"points" bigint NOT NULL,
	"account_id" text,
	"amount" bigint NOT NULL,
	"volume" bigint NOT NULL,
	"day" date,
	"coupon_codes" text[] NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_file" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"station_id" text NOT NULL,
	"sheets" jsonb NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"total" integer DEFAULT 0 NOT NULL,
	"uploaded_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_day" (
	"account_id" text NOT NULL,
	"day" date NOT NULL,
	"volume" bigint NOT NULL,
	CONSTRAINT "account_day_account_id_day_pk" PRIMARY KEY("account_id","day")
);
--> statement-breakpoint
CREATE TABLE "account_entry" (
	"account_id" text NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"volume" bigint NOT NULL,
	"day" date,
	"product_id" text,
	"plate" text,
	"odometer" integer,
	"revision" integer NOT NULL,
	"station_id" text,
	"sale_id" uuid,
	"receipt_number" text,
	"note" text,
	"actor" jsonb,
	"at" timestamp(3) with time zone NOT NULL,
	"posted_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "account_entry_account_id_revision_pk" PRIMARY KEY("account_id","revision")
);
--> statement-breakpoint
CREATE TABLE "points_entry" (
	"customer_id" text NOT NULL,
	"kind" text NOT NULL,
	"points" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"revision" integer NOT NULL,
	"station_id" text,
	"sale_id" uuid,
	"receipt_number" text,
	"note" text,
	"actor" jsonb,
	"at" timestamp(3) with time zone NOT NULL,
	"posted_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "points_entry_customer_id_revision_pk" PRIMARY KEY("customer_id","revision")
);
--> statement-breakpoint
CREATE TABLE "applied_request" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"outcome" jsonb,
	"applied_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispute" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"item_id" uuid NOT NULL,
	"payload_hash" text NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"body" text NOT NULL,
	"entity" text,
	"sale_id" uuid,
	"receipt_number" text,
	"amount" bigint,
	"refusal" jsonb NOT NULL,
	"attempts" integer DEFAULT 1 NOT NULL,
	"raised_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"resolved_by" jsonb,
	"note" text,
	CONSTRAINT "dispute_item" UNIQUE("item_id","payload_hash")
);
--> statement-breakpoint
CREATE TABLE "received_item" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"seq" integer NOT NULL,
	"entity" text,
	"payload_hash" text NOT NULL,
	"payload" json,
	"customer_revision" integer,
	"account_revision" integer,
	"received_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coupon" (
	"code" text PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"batch_id" text,
	"kind" text NOT NULL,
	"value" bigint NOT NULL,
	"product_id" text,
	"min_total" bigint DEFAULT 0 NOT NULL,
	"valid_from" timestamp(3) with time zone NOT NULL,
	"valid_to" timestamp(3) with time zone NOT NULL,
	"single_use" boolean NOT NULL,
	"customer_id" text,
	"used_at" timestamp(3) with time zone,
	"used_by_sale_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coupon_batch" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"station_id" text NOT NULL,
	"name" text NOT NULL,
	"size" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "discount_rule" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"station_id" text NOT NULL,
	"product_id" text,
	"tier" text,
	"kind" text NOT NULL,
	"value" integer NOT NULL,
	"priority" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "takings" (
	"station_id" text NOT NULL,
	"day" date NOT NULL,
	"hour" smallint NOT NULL,
	"shift_id" uuid NOT NULL,
	"operator_id" text NOT NULL,
	"grade_id" text NOT NULL,
	"sales" bigint DEFAULT 0 NOT NULL,
	"cash" bigint DEFAULT 0 NOT NULL,
	"card" bigint DEFAULT 0 NOT NULL,
	"client_account" bigint DEFAULT 0 NOT NULL,
	"commercial_account" bigint DEFAULT 0 NOT NULL,
	"volume" bigint DEFAULT 0 NOT NULL,
	"fuel_amount" bigint DEFAULT 0 NOT NULL,
	"discounts" bigint DEFAULT 0 NOT NULL,
	"tax" bigint DEFAULT 0 NOT NULL,
	"points_redeemed" bigint DEFAULT 0 NOT NULL,
	"written_off" bigint DEFAULT 0 NOT NULL,
	"volume_written_off" bigint DEFAULT 0 NOT NULL,
	"voided" bigint DEFAULT 0 NOT NULL,
	"returned" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "takings_pk" PRIMARY KEY("station_id","day","hour","shift_id","operator_id","grade_id")
);
--> statement-breakpoint
CREATE TABLE "goods_return" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"day" date NOT NULL,
	"hour" smallint NOT NULL,
	"sale_id" uuid NOT NULL,
	"receipt_number" text NOT NULL,
	"total" bigint NOT NULL,
	"cash" bigint NOT NULL,
	"card" bigint NOT NULL,
	"client_account" bigint NOT NULL,
	"commercial_account" bigint NOT NULL,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment" (
	"sale_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"kind" text NOT NULL,
	"method" text NOT NULL,
	"amount" bigint NOT NULL,
	"approval_code" text,
	CONSTRAINT "payment_sale_id_position_pk" PRIMARY KEY("sale_id","position")
);
--> statement-breakpoint
CREATE TABLE "sale" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"day" date NOT NULL,
	"hour" smallint NOT NULL,
	"item_id" uuid NOT NULL,
	"receipt_number" text,
	"operator_id" text NOT NULL,
	"customer_id" text,
	"account_id" text,
	"settlement" text,
	"voided" boolean NOT NULL,
	"subtotal" bigint NOT NULL,
	"discount_total" bigint NOT NULL,
	"points_redeemed" bigint NOT NULL,
	"points_earned" bigint NOT NULL,
	"total" bigint NOT NULL,
	"tax_total" bigint NOT NULL,
	"pay_method" text,
	"cash" bigint NOT NULL,
	"card" bigint NOT NULL,
	"client_account" bigint NOT NULL,
	"commercial_account" bigint NOT NULL,
	"waived" bigint NOT NULL,
	"written_off" bigint NOT NULL,
	"write_off_kind" text,
	"fuel_product_id" text,
	"fuel_volume" bigint NOT NULL,
	"fuel_amount" bigint NOT NULL,
	"nozzle_id" text,
	"delivery_id" uuid,
	"delivery_use" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sale_line" (
	"sale_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"product_id" text NOT NULL,
	"kind" text NOT NULL,
	"quantity" integer NOT NULL,
	"unit_price" integer NOT NULL,
	"tax_rate" integer NOT NULL,
	"discount" bigint NOT NULL,
	"net" bigint NOT NULL,
	CONSTRAINT "sale_line_sale_id_position_pk" PRIMARY KEY("sale_id","position")
);
--> statement-breakpoint
CREATE TABLE "sale_void" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"sale_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "sale_void_sale" UNIQUE("sale_id")
);
--> statement-breakpoint
CREATE TABLE "cash_movement" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"reason" text NOT NULL,
	"sale_id" uuid,
	"operator" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shift" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"employee_id" text NOT NULL,
	"state" text NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"opening_float" bigint NOT NULL,
	"counted_cash" bigint,
	"expected_cash" bigint,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "top_up" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"device_id" text NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"receipt_number" text NOT NULL,
	"account_id" text NOT NULL,
	"method" text NOT NULL,
	"amount" bigint NOT NULL,
	"operator" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employee" (
	"id" text PRIMARY KEY NOT NULL,
	"station_id" text,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"email" text,
	"password_hash" text,
	"must_change_password" boolean DEFAULT false NOT NULL,
	"pin_hash" text,
	"active" boolean DEFAULT true NOT NULL,
	"approved_until" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"station_id" text NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"receipt_prefix" text NOT NULL,
	"bound_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	"last_contact_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"items_received" integer DEFAULT 0 NOT NULL,
	"seqs_received" "int8multirange" DEFAULT '{}' NOT NULL,
	"receipts_received" "int8multirange" DEFAULT '{}' NOT NULL,
	CONSTRAINT "device_key" UNIQUE("key_hash"),
	CONSTRAINT "device_receipt_prefix" UNIQUE("receipt_prefix")
);
--> statement-breakpoint
CREATE TABLE "station" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"tax_rate" integer NOT NULL,
	"time_zone" text NOT NULL,
	"controller_host" text,
	"controller_port" integer DEFAULT 7070 NOT NULL,
	"controller_tls" boolean DEFAULT false NOT NULL,
	"controller_key" text,
	"seller" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT date_trunc('milliseconds', clock_timestamp()) NOT NULL,
	CONSTRAINT "station_time_zone" CHECK (timestamptz '2000-01-01Z' at time zone time_zone is not null)
);
--> statement-breakpoint
CREATE TABLE "throttle" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "token" ADD CONSTRAINT "token_employee_id_employee_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employee"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price" ADD CONSTRAINT "price_product_id_product_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."product"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product" ADD CONSTRAINT "product_owner_station_id_station_id_fk" FOREIGN KEY ("owner_station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_product" ADD CONSTRAINT "station_product_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_product" ADD CONSTRAINT "station_product_product_id_product_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."product"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_code" ADD CONSTRAINT "mailed_code_employee_id_employee_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employee"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account" ADD CONSTRAINT "account_customer_id_customer_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customer"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_details" ADD CONSTRAINT "customer_details_customer_id_customer_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customer"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nozzle" ADD CONSTRAINT "nozzle_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nozzle" ADD CONSTRAINT "nozzle_product_id_product_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."product"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_entry" ADD CONSTRAINT "account_entry_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entry" ADD CONSTRAINT "points_entry_customer_id_customer_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customer"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon" ADD CONSTRAINT "coupon_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon" ADD CONSTRAINT "coupon_batch_id_coupon_batch_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."coupon_batch"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon" ADD CONSTRAINT "coupon_product_id_product_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."product"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon" ADD CONSTRAINT "coupon_customer_id_customer_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customer"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_batch" ADD CONSTRAINT "coupon_batch_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_rule" ADD CONSTRAINT "discount_rule_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_rule" ADD CONSTRAINT "discount_rule_product_id_product_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."product"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment" ADD CONSTRAINT "payment_sale_id_sale_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sale"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_line" ADD CONSTRAINT "sale_line_sale_id_sale_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sale"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employee" ADD CONSTRAINT "employee_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device" ADD CONSTRAINT "device_station_id_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entry_station" ON "audit_entry" USING btree ("station_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entry_subject" ON "audit_entry" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "token_employee" ON "token" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "former_terms_subject" ON "former_terms" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "price_history" ON "price" USING btree ("product_id","station_id","valid_from","id");--> statement-breakpoint
CREATE INDEX "price_scheduled" ON "price" USING btree ("station_id","valid_from") WHERE valid_from > created_at;--> statement-breakpoint
CREATE INDEX "product_order" ON "product" USING btree ("search_key","id");--> statement-breakpoint
CREATE INDEX "product_search" ON "product" USING gin (search_key gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "product_name" ON "product" USING btree (regexp_replace(search_key, ' [^ ]*$', ''));--> statement-breakpoint
CREATE INDEX "product_grades" ON "product" USING btree ("search_key","id") WHERE kind = 'fuel';--> statement-breakpoint
CREATE INDEX "station_product_sellers" ON "station_product" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "station_product_changed" ON "station_product" USING btree ("station_id","updated_at");--> statement-breakpoint
CREATE INDEX "account_customer" ON "account" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "account_changed" ON "account" USING btree ("updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "customer_phone" ON "customer" USING btree ("phone") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "customer_blocked" ON "customer" USING btree ("id") WHERE blocked;--> statement-breakpoint
CREATE INDEX "customer_changed" ON "customer" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "customer_order" ON "customer_details" USING btree ("search_key","customer_id");--> statement-breakpoint
CREATE INDEX "customer_search" ON "customer_details" USING gin (search_key gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customer_imported_card" ON "customer_details" USING btree ("imported_card") WHERE imported_card is not null;--> statement-breakpoint
CREATE INDEX "customer_email" ON "customer_details" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "flag_station" ON "flag" USING btree ("station_id","resolved_at","raised_at");--> statement-breakpoint
CREATE INDEX "flag_sale" ON "flag" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "flag_open_gap" ON "flag" USING btree ("device_id") WHERE kind = 'receiptGap' and resolved_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "flag_open_clock" ON "flag" USING btree ("device_id") WHERE kind = 'wrongClock' and resolved_at is null;--> statement-breakpoint
CREATE INDEX "review_item_station" ON "review_item" USING btree ("station_id","raised_at");--> statement-breakpoint
CREATE INDEX "hold_customer" ON "hold" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "hold_account" ON "hold" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "hold_coupons" ON "hold" USING gin ("coupon_codes") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "account_entry_time" ON "account_entry" USING btree ("account_id","at");--> statement-breakpoint
CREATE INDEX "dispute_station" ON "dispute" USING btree ("station_id","state","raised_at");--> statement-breakpoint
CREATE INDEX "dispute_sale" ON "dispute" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "coupon_changed" ON "coupon" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "coupon_of_batch" ON "coupon" USING btree ("batch_id","code");--> statement-breakpoint
CREATE INDEX "coupon_single" ON "coupon" USING btree ("created_at","code") WHERE batch_id is null;--> statement-breakpoint
CREATE INDEX "coupon_spent" ON "coupon" USING btree ("batch_id") WHERE used_at is not null;--> statement-breakpoint
CREATE INDEX "coupon_customer" ON "coupon" USING btree ("customer_id") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "discount_rule_changed" ON "discount_rule" USING btree ("station_id","updated_at");--> statement-breakpoint
CREATE INDEX "takings_shift" ON "takings" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "goods_return_sale" ON "goods_return" USING btree ("sale_id");--> statement-breakpoint
CREATE INDEX "goods_return_shift" ON "goods_return" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "goods_return_station_day" ON "goods_return" USING btree ("station_id","day");--> statement-breakpoint
CREATE INDEX "sale_station_day" ON "sale" USING btree ("station_id","day");--> statement-breakpoint
CREATE INDEX "sale_shift" ON "sale" USING btree ("shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sale_delivery" ON "sale" USING btree ("delivery_id","delivery_use") WHERE delivery_id is not null;--> statement-breakpoint
CREATE INDEX "sale_written_off" ON "sale" USING btree ("station_id","at") WHERE write_off_kind is not null;--> statement-breakpoint
CREATE INDEX "sale_void_shift" ON "sale_void" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "cash_movement_shift" ON "cash_movement" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "shift_station" ON "shift" USING btree ("station_id","opened_at");--> statement-breakpoint
CREATE INDEX "top_up_shift" ON "top_up" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "top_up_station" ON "top_up" USING btree ("station_id","at");--> statement-breakpoint
CREATE INDEX "employee_station" ON "employee" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "device_station" ON "device" USING btree ("station_id");