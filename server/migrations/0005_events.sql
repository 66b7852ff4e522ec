CREATE TABLE "event_feeds" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "event_feeds_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"kind" text,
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
ALTER TABLE "events" ADD CONSTRAINT "events_feed_id_event_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."event_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_venue_external_id_index" ON "events" USING btree ("venue_external_id");