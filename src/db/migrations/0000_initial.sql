CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`contact_id` text,
	`name` text NOT NULL,
	`number` text,
	`direction` text NOT NULL,
	`at` integer NOT NULL,
	`duration_min` integer NOT NULL,
	`notes` text,
	`created_at` integer NOT NULL,
	`normalized_name` text NOT NULL,
	`normalized_notes` text NOT NULL,
	`number_digits` text NOT NULL,
	CONSTRAINT "calls_direction" CHECK("calls"."direction" IN ('incoming', 'outgoing', 'missed')),
	CONSTRAINT "calls_duration" CHECK(typeof("calls"."duration_min") = 'integer' AND "calls"."duration_min" >= 0)
);
--> statement-breakpoint
CREATE INDEX `calls_at` ON `calls` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `calls_normalized_name` ON `calls` (`normalized_name`);--> statement-breakpoint
CREATE TABLE `todo_extras` (
	`reminder_id` text PRIMARY KEY NOT NULL,
	`priority` text NOT NULL,
	`contact_id` text,
	`contact_name` text,
	CONSTRAINT "todo_extras_priority" CHECK("todo_extras"."priority" IN ('none', 'low', 'medium', 'high'))
);
--> statement-breakpoint
CREATE TABLE `todos` (
	`id` text PRIMARY KEY NOT NULL,
	`calendar_id` text NOT NULL,
	`title` text NOT NULL,
	`due_date` text,
	`due_at` integer,
	`priority` text NOT NULL,
	`notes` text,
	`contact_id` text,
	`contact_name` text,
	`completed` integer NOT NULL,
	`completed_at` integer,
	CONSTRAINT "todos_title" CHECK(length("todos"."title") BETWEEN 1 AND 200),
	CONSTRAINT "todos_priority" CHECK("todos"."priority" IN ('none', 'low', 'medium', 'high')),
	CONSTRAINT "todos_due" CHECK("todos"."due_date" IS NULL OR "todos"."due_at" IS NULL)
);
--> statement-breakpoint
CREATE TABLE `todo_transfers` (
	`todo_id` text PRIMARY KEY NOT NULL,
	`reminder_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `costs` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` integer NOT NULL,
	`category` text NOT NULL,
	`amount` real NOT NULL,
	`notes` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "costs_category" CHECK("costs"."category" IN ('service', 'repair', 'insurance', 'tax', 'parking', 'toll', 'other')),
	CONSTRAINT "costs_amount" CHECK("costs"."amount" >= 0)
);
--> statement-breakpoint
CREATE INDEX `costs_vehicle_date` ON `costs` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `costs_date` ON `costs` (`date`);--> statement-breakpoint
CREATE TABLE `refuels` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` integer NOT NULL,
	`odometer` real NOT NULL,
	`litres` real NOT NULL,
	`total_price` real NOT NULL,
	`full_tank` integer NOT NULL,
	`station` text,
	`notes` text,
	`is_previous_refuel_missing` integer NOT NULL,
	`needs_review` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "refuels_odometer" CHECK("refuels"."odometer" >= 0),
	CONSTRAINT "refuels_litres" CHECK("refuels"."litres" > 0),
	CONSTRAINT "refuels_total_price" CHECK("refuels"."total_price" >= 0)
);
--> statement-breakpoint
CREATE INDEX `refuels_vehicle_date` ON `refuels` (`vehicle_id`,`date`,`odometer`);--> statement-breakpoint
CREATE INDEX `refuels_date` ON `refuels` (`date`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` integer NOT NULL,
	`from_place` text NOT NULL,
	`to_place` text NOT NULL,
	`odo_start` real NOT NULL,
	`odo_end` real NOT NULL,
	`purpose` text NOT NULL,
	`notes` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "trips_odometer" CHECK("trips"."odo_start" >= 0 AND "trips"."odo_end" >= "trips"."odo_start"),
	CONSTRAINT "trips_purpose" CHECK("trips"."purpose" IN ('private', 'business'))
);
--> statement-breakpoint
CREATE INDEX `trips_vehicle_date` ON `trips` (`vehicle_id`,`date`,`odo_start`);--> statement-breakpoint
CREATE INDEX `trips_date` ON `trips` (`date`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`plate` text,
	`fuel_type` text NOT NULL,
	`initial_odometer` real NOT NULL,
	`archived` integer NOT NULL,
	CONSTRAINT "vehicles_name" CHECK(length("vehicles"."name") BETWEEN 1 AND 60),
	CONSTRAINT "vehicles_fuel_type" CHECK("vehicles"."fuel_type" IN ('petrol', 'diesel', 'electric', 'other')),
	CONSTRAINT "vehicles_initial_odometer" CHECK("vehicles"."initial_odometer" >= 0)
);
