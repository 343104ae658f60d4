CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"premium_expires_at_ms" bigint,
	"sync_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at_ms" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"state" text NOT NULL,
	"expires_at_ms" bigint NOT NULL,
	"will_renew" boolean NOT NULL,
	"checked_at_ms" bigint NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_hash_pk" PRIMARY KEY("store","purchase_id_hash")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"role" text NOT NULL,
	"channel" text NOT NULL,
	"text" text NOT NULL,
	"created_at_ms" bigint NOT NULL,
	"reply_type" text,
	"topic_id" text,
	"sources" jsonb NOT NULL,
	"is_interrupted" boolean NOT NULL,
	"actions" jsonb,
	CONSTRAINT "chat_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "memory_items" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"text" text NOT NULL,
	"source" text NOT NULL,
	"created_at_ms" bigint NOT NULL,
	"updated_at_ms" bigint NOT NULL,
	CONSTRAINT "memory_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "coach_quotas" (
	"user_id" uuid NOT NULL,
	"message_count" integer NOT NULL,
	"resets_at_ms" bigint NOT NULL,
	CONSTRAINT "coach_quotas_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "dose_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"medication_id" text NOT NULL,
	"taken_at_ms" bigint NOT NULL,
	"local_date" date NOT NULL,
	"scheduled_date" date NOT NULL,
	"dose_mg" double precision NOT NULL,
	"site" text,
	"note" text,
	"source" text NOT NULL,
	CONSTRAINT "dose_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"product_id" text,
	"name" text NOT NULL,
	"ingredient" text NOT NULL,
	"route" text NOT NULL,
	"half_life_hours" double precision NOT NULL,
	"initial_dose_mg" double precision NOT NULL,
	"frequency" text NOT NULL,
	"shot_weekday" integer NOT NULL,
	"interval_days" integer NOT NULL,
	"dose_time" text NOT NULL,
	"start_date" date NOT NULL,
	"schedule_start_date" date NOT NULL,
	"paused_date" date,
	"end_date" date,
	"created_at_ms" bigint NOT NULL,
	CONSTRAINT "medications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "titration_steps" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"medication_id" text NOT NULL,
	"dose_mg" double precision NOT NULL,
	"start_date" date NOT NULL,
	CONSTRAINT "titration_steps_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "favourite_meals" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "favourite_meals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"eaten_at_ms" bigint NOT NULL,
	"local_date" date NOT NULL,
	"title" text NOT NULL,
	"source" text NOT NULL,
	"photo_url" text,
	"meal_id" text,
	"items" jsonb NOT NULL,
	"protein_g" double precision NOT NULL,
	"fibre_g" double precision NOT NULL,
	"kcal" double precision NOT NULL,
	CONSTRAINT "meal_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "provider_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "provider_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"referenced_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cycle_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date,
	CONSTRAINT "cycle_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "grocery_items" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"week_start" date NOT NULL,
	"name" text NOT NULL,
	"qty" double precision NOT NULL,
	"unit" text NOT NULL,
	"aisle" text NOT NULL,
	"checked" boolean NOT NULL,
	"custom" boolean NOT NULL,
	CONSTRAINT "grocery_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plan_days" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"date" date NOT NULL,
	"tag" text NOT NULL,
	"settings_key" text NOT NULL,
	"target_kcal" double precision NOT NULL,
	"meals" jsonb NOT NULL,
	CONSTRAINT "plan_days_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"cuisines" jsonb NOT NULL,
	"allergies" jsonb NOT NULL,
	"dislikes" jsonb NOT NULL,
	"diet" text NOT NULL,
	"meals_per_day" integer NOT NULL,
	CONSTRAINT "preferences_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"sex" text NOT NULL,
	"birth_year" integer NOT NULL,
	"height_cm" double precision NOT NULL,
	"goal_weight_kg" double precision NOT NULL,
	"cycle_tracking" boolean NOT NULL,
	"is_pregnant_or_breastfeeding" boolean NOT NULL,
	"has_protein_limit" boolean NOT NULL,
	"has_fluid_limit" boolean NOT NULL,
	"weight_unit" text NOT NULL,
	"length_unit" text NOT NULL,
	"volume_unit" text NOT NULL,
	"time_zone" text NOT NULL,
	"region" text,
	"disclaimer_accepted_at_ms" bigint NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "target_overrides" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"protein_g" integer,
	"fibre_g" integer,
	"water_ml" double precision,
	CONSTRAINT "target_overrides_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"local_date" date NOT NULL,
	"created_at_ms" bigint NOT NULL,
	"type" text NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "measurements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"month" text NOT NULL,
	"created_at_ms" bigint NOT NULL,
	CONSTRAINT "reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "symptom_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"at_ms" bigint NOT NULL,
	"local_date" date NOT NULL,
	"symptom" text NOT NULL,
	"severity" integer NOT NULL,
	"note" text,
	CONSTRAINT "symptom_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminder_settings" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"is_dose_reminder_on" boolean NOT NULL,
	"is_titration_reminder_on" boolean NOT NULL,
	"is_water_reminder_on" boolean NOT NULL,
	"water_times" jsonb NOT NULL,
	"is_weigh_in_reminder_on" boolean NOT NULL,
	"weigh_in_weekday" integer NOT NULL,
	"weigh_in_time" text NOT NULL,
	"is_medicine_name_shown" boolean NOT NULL,
	CONSTRAINT "reminder_settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "record_revisions" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"type" text NOT NULL,
	"revision" text NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "record_revisions_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "voice_calls" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"call_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "water_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"at_ms" bigint NOT NULL,
	"local_date" date NOT NULL,
	"ml" double precision NOT NULL,
	CONSTRAINT "water_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_items" ADD CONSTRAINT "memory_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_quotas" ADD CONSTRAINT "coach_quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_logs" ADD CONSTRAINT "dose_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titration_steps" ADD CONSTRAINT "titration_steps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_meals" ADD CONSTRAINT "favourite_meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_logs" ADD CONSTRAINT "meal_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cycle_logs" ADD CONSTRAINT "cycle_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grocery_items" ADD CONSTRAINT "grocery_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_days" ADD CONSTRAINT "plan_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "target_overrides" ADD CONSTRAINT "target_overrides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symptom_logs" ADD CONSTRAINT "symptom_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_revisions" ADD CONSTRAINT "record_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_calls" ADD CONSTRAINT "voice_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_logs" ADD CONSTRAINT "water_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_created_at_ms_index" ON "chat_messages" USING btree ("user_id","created_at_ms");--> statement-breakpoint
CREATE INDEX "dose_logs_user_id_taken_at_ms_index" ON "dose_logs" USING btree ("user_id","taken_at_ms");--> statement-breakpoint
CREATE INDEX "dose_logs_user_id_local_date_index" ON "dose_logs" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "meal_logs_user_id_local_date_index" ON "meal_logs" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "provider_identities_user_id_index" ON "provider_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_referenced_at_ms_index" ON "photos" USING btree ("referenced_at_ms");--> statement-breakpoint
CREATE INDEX "grocery_items_user_id_week_start_index" ON "grocery_items" USING btree ("user_id","week_start");--> statement-breakpoint
CREATE INDEX "measurements_user_id_type_local_date_index" ON "measurements" USING btree ("user_id","type","local_date");--> statement-breakpoint
CREATE INDEX "symptom_logs_user_id_local_date_index" ON "symptom_logs" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "record_revisions_user_id_sequence_index" ON "record_revisions" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "water_logs_user_id_local_date_index" ON "water_logs" USING btree ("user_id","local_date");