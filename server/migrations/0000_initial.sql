CREATE SEQUENCE "public"."run_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "authorisation_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"rider_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempts_left" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"purpose" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"vehicle_id" text PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"visits" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"rider_id" text NOT NULL,
	"trip_id" text,
	"type" text NOT NULL,
	"occasion" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_riderId_type_occasion_unique" UNIQUE("rider_id","type","occasion")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" text PRIMARY KEY NOT NULL,
	"rider_id" text NOT NULL,
	"input" jsonb NOT NULL,
	"needs" text[] NOT NULL,
	"offers" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_cards" (
	"id" text PRIMARY KEY NOT NULL,
	"customer_id" text NOT NULL,
	"test_card" text,
	"return_url" text,
	"language" text
);
--> statement-breakpoint
CREATE TABLE "sandbox_holds" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"amount_cents" integer NOT NULL,
	"state" text NOT NULL,
	"placed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_removals" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"customer_id" text NOT NULL,
	"reference" text,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"rider_id" text NOT NULL,
	"reference" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	CONSTRAINT "payment_methods_riderId_reference_unique" UNIQUE("rider_id","reference")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"amount_cents" integer NOT NULL,
	"goal" text NOT NULL,
	"state" text NOT NULL,
	"holds" jsonb NOT NULL,
	"rider_id" text,
	"request_id" text,
	"proposal_id" text,
	"trip_id" text,
	"pickup_at" timestamp (3) with time zone,
	"card_brand" text,
	"card_last4" text,
	"customer_id" text,
	"card_reference" text,
	"due_at" timestamp (3) with time zone,
	"leased_until" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_tripId_unique" UNIQUE("trip_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"rider_id" text NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "riders" (
	"id" text PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"first_name" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"email" text,
	"accessibility_needs" text[] DEFAULT '{}' NOT NULL,
	"paratransit_id" text,
	"paratransit_state" text DEFAULT 'none' NOT NULL,
	"paratransit_expires" date,
	"default_payment_method_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "riders_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "riders_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "anonymous_receipts" (
	"id" text PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"fare_cents" integer NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" text PRIMARY KEY NOT NULL,
	"rider_id" text NOT NULL,
	"request_id" text NOT NULL,
	"proposal_id" text NOT NULL,
	"state" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"mode" text NOT NULL,
	"origin" jsonb NOT NULL,
	"destination" jsonb NOT NULL,
	"passengers" integer NOT NULL,
	"enhanced_options" text[] NOT NULL,
	"needs" text[] NOT NULL,
	"sold" jsonb NOT NULL,
	"ride" jsonb NOT NULL,
	"vehicle" jsonb NOT NULL,
	"pickup_window_start" timestamp (3) with time zone NOT NULL,
	"pickup_window_end" timestamp (3) with time zone NOT NULL,
	"eta_pickup" timestamp (3) with time zone NOT NULL,
	"eta_dropoff" timestamp (3) with time zone NOT NULL,
	"is_delayed" boolean DEFAULT false NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"dispatched_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"boarded_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"payment_id" text,
	"cancelled_by" text,
	"cancel_reason" text,
	"rating" integer,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trips_requestId_unique" UNIQUE("request_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_rider_id_index" ON "sessions" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "notices_rider_id_sequence_index" ON "notices" USING btree ("rider_id","sequence");--> statement-breakpoint
CREATE INDEX "requests_rider_id_index" ON "requests" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "requests_created_at_index" ON "requests" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sandbox_cards_customer_id_index" ON "sandbox_cards" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "payments_request_id_index" ON "payments" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "payments_customer_id_index" ON "payments" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "payments_rider_id_index" ON "payments" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "payments_updated_at_index" ON "payments" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "payments_due_at_index" ON "payments" USING btree ("due_at") WHERE "payments"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "places_rider_id_index" ON "places" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "riders_paratransit_state_index" ON "riders" USING btree ("paratransit_state");--> statement-breakpoint
CREATE INDEX "trips_past" ON "trips" USING btree ("rider_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "trips_active" ON "trips" USING btree ("pickup_window_start") WHERE "trips"."ended_at" is null;