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
	"position" "cube" NOT NULL,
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
	"position" "cube" NOT NULL,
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
CREATE INDEX "towns_position_index" ON "towns" USING gist ("position");--> statement-breakpoint
CREATE INDEX "towns_search_terms_index" ON "towns" USING gin ("search_terms");--> statement-breakpoint
CREATE UNIQUE INDEX "venues_external_id_index" ON "venues" USING btree ("external_id");--> statement-breakpoint
CREATE INDEX "venues_position_index" ON "venues" USING gist ("category","position");--> statement-breakpoint
CREATE INDEX "venues_search_terms_index" ON "venues" USING gin ("search_terms");