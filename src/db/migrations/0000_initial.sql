CREATE TABLE `event_cache` (
	`place_id` text PRIMARY KEY NOT NULL,
	`venue_key` text NOT NULL,
	`fetched_at` text NOT NULL,
	`events` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_queue` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `import_queue_id_unique` ON `import_queue` (`id`);--> statement-breakpoint
CREATE TABLE `staged_imports` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`import_batch_id` text NOT NULL,
	`target` text NOT NULL,
	`id` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `partner_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `previous_notes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`place_id` text NOT NULL,
	`notes` text NOT NULL,
	`replaced_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`data` text,
	`updated_at` integer NOT NULL,
	`visibility_version` integer NOT NULL,
	`is_private` integer NOT NULL,
	`has_local_notes` integer NOT NULL,
	`parent_place_id` text,
	`second_parent_place_id` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_parent_place` ON `records` (`parent_place_id`) WHERE "records"."parent_place_id" is not null;--> statement-breakpoint
CREATE INDEX `records_second_parent_place` ON `records` (`second_parent_place_id`) WHERE "records"."second_parent_place_id" is not null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`rejection_message` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_type_id_unique` ON `outbox` (`type`,`id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`account` text,
	`cursor` text,
	`partnership_id` text,
	`partnership` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
