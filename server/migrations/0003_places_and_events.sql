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
ALTER TABLE "events" ADD CONSTRAINT "events_feed_id_event_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."event_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_venue_external_id_index" ON "events" USING btree ("venue_external_id");--> statement-breakpoint
CREATE INDEX "towns_position_index" ON "towns" USING btree (floor(lat * 20),"lon");--> statement-breakpoint
CREATE INDEX "towns_search_terms_index" ON "towns" USING gin ("search_terms");--> statement-breakpoint
CREATE UNIQUE INDEX "venues_external_id_index" ON "venues" USING btree ("external_id");--> statement-breakpoint
CREATE INDEX "venues_position_index" ON "venues" USING btree ("category",floor(lat * 20),"lon","lat","notability","external_id");--> statement-breakpoint
CREATE INDEX "venues_search_terms_index" ON "venues" USING gin ("search_terms");