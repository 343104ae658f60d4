CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`channel` text NOT NULL,
	`text` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`reply_type` text,
	`topic_id` text,
	`sources` text NOT NULL,
	`is_interrupted` integer NOT NULL,
	`actions` text
);
--> statement-breakpoint
CREATE INDEX `chat_messages_created_at_ms` ON `chat_messages` (`created_at_ms`);--> statement-breakpoint
CREATE TABLE `memory_items` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`source` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`updated_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`taken_at_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`scheduled_date` text NOT NULL,
	`dose_mg` real NOT NULL,
	`site` text,
	`note` text,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dose_logs_taken_at_ms` ON `dose_logs` (`taken_at_ms`);--> statement-breakpoint
CREATE INDEX `dose_logs_local_date` ON `dose_logs` (`local_date`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text,
	`name` text NOT NULL,
	`ingredient` text NOT NULL,
	`route` text NOT NULL,
	`half_life_hours` real NOT NULL,
	`initial_dose_mg` real NOT NULL,
	`frequency` text NOT NULL,
	`shot_weekday` integer NOT NULL,
	`interval_days` integer NOT NULL,
	`dose_time` text NOT NULL,
	`start_date` text NOT NULL,
	`schedule_start_date` text NOT NULL,
	`paused_date` text,
	`end_date` text,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `titration_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`medication_id` text NOT NULL,
	`dose_mg` real NOT NULL,
	`start_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`revision` text NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_record` ON `outbox` (`id`,`type`);--> statement-breakpoint
CREATE TABLE `record_revisions` (
	`id` text NOT NULL,
	`type` text NOT NULL,
	`revision` text NOT NULL,
	PRIMARY KEY(`id`, `type`)
);
--> statement-breakpoint
CREATE TABLE `favourite_meals` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meal_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`eaten_at_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`title` text NOT NULL,
	`source` text NOT NULL,
	`photo_url` text,
	`meal_id` text,
	`items` text NOT NULL,
	`protein_g` real NOT NULL,
	`fibre_g` real NOT NULL,
	`kcal` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meal_logs_local_date` ON `meal_logs` (`local_date`);--> statement-breakpoint
CREATE TABLE `cycle_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`period_start` text NOT NULL,
	`period_end` text
);
--> statement-breakpoint
CREATE TABLE `grocery_items` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`name` text NOT NULL,
	`qty` real NOT NULL,
	`unit` text NOT NULL,
	`aisle` text NOT NULL,
	`checked` integer NOT NULL,
	`custom` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `grocery_items_week_start` ON `grocery_items` (`week_start`);--> statement-breakpoint
CREATE TABLE `plan_days` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`tag` text NOT NULL,
	`settings_key` text NOT NULL,
	`target_kcal` real NOT NULL,
	`meals` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`cuisines` text NOT NULL,
	`allergies` text NOT NULL,
	`dislikes` text NOT NULL,
	`diet` text NOT NULL,
	`meals_per_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`sex` text NOT NULL,
	`birth_year` integer NOT NULL,
	`height_cm` real NOT NULL,
	`goal_weight_kg` real NOT NULL,
	`cycle_tracking` integer NOT NULL,
	`is_pregnant_or_breastfeeding` integer NOT NULL,
	`has_protein_limit` integer NOT NULL,
	`has_fluid_limit` integer NOT NULL,
	`weight_unit` text NOT NULL,
	`length_unit` text NOT NULL,
	`volume_unit` text NOT NULL,
	`time_zone` text NOT NULL,
	`region` text,
	`disclaimer_accepted_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `target_overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`protein_g` integer,
	`fibre_g` integer,
	`water_ml` real
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`type` text NOT NULL,
	`value` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurements_type_local_date` ON `measurements` (`type`,`local_date`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `symptom_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`at_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`symptom` text NOT NULL,
	`severity` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `symptom_logs_local_date` ON `symptom_logs` (`local_date`);--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`is_dose_reminder_on` integer NOT NULL,
	`is_titration_reminder_on` integer NOT NULL,
	`is_water_reminder_on` integer NOT NULL,
	`water_times` text NOT NULL,
	`is_weigh_in_reminder_on` integer NOT NULL,
	`weigh_in_weekday` integer NOT NULL,
	`weigh_in_time` text NOT NULL,
	`is_medicine_name_shown` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `water_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`at_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`ml` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_logs_local_date` ON `water_logs` (`local_date`);