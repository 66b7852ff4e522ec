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
