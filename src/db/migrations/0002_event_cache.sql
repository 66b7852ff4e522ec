CREATE TABLE `event_cache` (
	`place_id` text PRIMARY KEY NOT NULL,
	`venue_key` text NOT NULL,
	`fetched_at` text NOT NULL,
	`events` text NOT NULL
);
