CREATE TABLE "partner_invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"partner_id" uuid,
	"partnership_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	"is_sharing_paused" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_partner_id_unique" UNIQUE("partner_id")
);
--> statement-breakpoint
CREATE TABLE "event_feeds" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "event_feeds_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"kind" text,
	"is_sample" boolean DEFAULT false NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"next_refresh_at" timestamp with time zone NOT NULL,
	"last_error" text,
	CONSTRAINT "event_feeds_source_unique" UNIQUE("source")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"feed_id" integer NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"start_time" timestamp NOT NULL,
	"is_floating" boolean NOT NULL,
	"is_all_day" boolean NOT NULL,
	"location" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"venue_external_id" text,
	CONSTRAINT "events_feed_id_id_pk" PRIMARY KEY("feed_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"imported_at" timestamp with time zone PRIMARY KEY NOT NULL,
	"source_name" text NOT NULL,
	"source_date" date NOT NULL,
	"is_sample" boolean NOT NULL,
	"road_graph_directory" text
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "town_datasets" (
	"checksum" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"city" text NOT NULL,
	"region" text,
	"country_code" text NOT NULL,
	"timezone" text NOT NULL,
	"notability" real NOT NULL,
	"search_names" text NOT NULL,
	"search_context" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"population" integer NOT NULL,
	"is_district" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"city" text NOT NULL,
	"region" text,
	"country_code" text NOT NULL,
	"timezone" text NOT NULL,
	"notability" real NOT NULL,
	"search_names" text NOT NULL,
	"search_context" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"category" text NOT NULL,
	"address" text,
	"opening_hours" text
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"visibility_version" integer NOT NULL,
	"retracted" boolean NOT NULL,
	"data" text,
	"place_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "records_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "partner_invites" ADD CONSTRAINT "partner_invites_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_invites" ADD CONSTRAINT "partner_invites_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_feed_id_event_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."event_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "partner_invites_pending_sender_index" ON "partner_invites" USING btree ("sender_id") WHERE "partner_invites"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "partner_invites_recipient_id_index" ON "partner_invites" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_venue_external_id_index" ON "events" USING btree ("venue_external_id");--> statement-breakpoint
CREATE INDEX "towns_position_index" ON "towns" USING btree (floor(lat * 20),"lon");--> statement-breakpoint
CREATE INDEX "towns_search_terms_index" ON "towns" USING gin ("search_terms");--> statement-breakpoint
CREATE UNIQUE INDEX "venues_external_id_index" ON "venues" USING btree ("external_id");--> statement-breakpoint
CREATE INDEX "venues_position_index" ON "venues" USING btree ("category",floor(lat * 20),"lon","lat","notability","external_id");--> statement-breakpoint
CREATE INDEX "venues_search_terms_index" ON "venues" USING gin ("search_terms");--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_revision_index" ON "records" USING btree ("owner_id","revision");