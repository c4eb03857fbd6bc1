CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"device_name" text,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previousRefreshTokenHash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "arrow_logs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"date" date NOT NULL,
	"arrow_count" integer NOT NULL,
	CONSTRAINT "arrow_logs_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"format_key" text NOT NULL,
	"score" integer NOT NULL,
	CONSTRAINT "goals_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "form_reports" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"analysed_at" timestamp (3) with time zone NOT NULL,
	"video" json NOT NULL,
	"shots" json NOT NULL,
	"scores" json NOT NULL,
	"notes" json NOT NULL,
	"keypoints" json NOT NULL,
	"anchor_pose" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "form_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "form_sessions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"angle" text NOT NULL,
	"handedness" text NOT NULL,
	"bow_type" text NOT NULL,
	"status" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"progress" json,
	"failure_reason" text,
	"releases" json,
	"job_id" text,
	"heartbeat_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "bow_setups" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"name" text NOT NULL,
	"bow_type" text NOT NULL,
	"riser" text NOT NULL,
	"limbs" text NOT NULL,
	"arrow_model" text NOT NULL,
	"fletching" text NOT NULL,
	"has_finger_release" boolean NOT NULL,
	"has_glass_limbs" boolean NOT NULL,
	"draw_weight_lb" double precision,
	"draw_length_in" double precision,
	"bow_speed_fps" integer,
	"brace_height_cm" double precision,
	"tiller_mm" double precision,
	"nocking_point_mm" double precision,
	"arrow_length_in" double precision,
	"balance_point_in" double precision,
	"point_grain" integer,
	"spine" integer,
	"wind_factor" double precision,
	"cm_per_click" double precision,
	"notes" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bow_setups_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "garage_settings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"default_setup_id" uuid,
	CONSTRAINT "garage_settings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sight_marks" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"setup_id" uuid NOT NULL,
	"distance_m" double precision NOT NULL,
	"distance_unit" text NOT NULL,
	"mark" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sight_marks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tuning_logs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"setup_id" uuid NOT NULL,
	"method" text NOT NULL,
	"step_index" integer NOT NULL,
	"done" boolean NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "tuning_logs_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_undo_logs" (
	"import_id" uuid PRIMARY KEY NOT NULL,
	"account_version" bigint NOT NULL,
	"record_ids" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"file_name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"time_zone" text NOT NULL,
	"choices" json DEFAULT '{}'::json NOT NULL,
	"status" text NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"summary" json,
	"line_errors" json DEFAULT '[]'::json NOT NULL,
	"failure" json,
	"kept_record_count" integer DEFAULT 0 NOT NULL,
	"job_id" text,
	"heartbeat_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "abuse_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid,
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"last_sequence" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"drill_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"done_at" timestamp (3) with time zone,
	"status" text GENERATED ALWAYS AS (case when done_at is null then 'open' else 'done' end) STORED NOT NULL,
	CONSTRAINT "assignments_linkId_batchId_unique" UNIQUE("link_id","batch_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"issuer_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"issuer_id" uuid NOT NULL,
	"redeemer_id" uuid NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"issuer_read_sequence" integer DEFAULT 0 NOT NULL,
	"redeemer_read_sequence" integer DEFAULT 0 NOT NULL,
	"live_status" text,
	"live_expires_at" timestamp (3) with time zone,
	"live_start_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "links_issuerId_redeemerId_kind_unique" UNIQUE("issuer_id","redeemer_id","kind")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"link_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"attachment_type" text,
	"attachment_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_link_id_sequence_pk" PRIMARY KEY("link_id","sequence"),
	CONSTRAINT "messages_senderId_linkId_id_unique" UNIQUE("sender_id","link_id","id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"opponent_type" text NOT NULL,
	"format" text NOT NULL,
	"target" jsonb NOT NULL,
	"host_id" uuid,
	"guest_id" uuid,
	"ai_opponent" jsonb,
	"room_code" text,
	"rematch_of_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"winner" text,
	"finish_reason" text,
	"turns" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pending_submission" jsonb,
	"presence" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"resume_requested_by" text,
	"deadline_at" timestamp (3) with time zone,
	CONSTRAINT "matches_roomCode_unique" UNIQUE("room_code")
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"date" date NOT NULL,
	"mood" integer NOT NULL,
	"text" text NOT NULL,
	"tags" text[] NOT NULL,
	"round_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revision_id" uuid NOT NULL,
	"parent_revision_id" uuid,
	"is_conflict_copy" boolean NOT NULL,
	CONSTRAINT "journal_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "mental_conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"topic" text,
	"preview" text,
	"state" jsonb NOT NULL,
	"outcome" jsonb,
	"messages" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programme_sessions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"stage" text NOT NULL,
	"was_controlled" boolean NOT NULL,
	"logged_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "programme_sessions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"name" text NOT NULL,
	"steps" text[] NOT NULL,
	CONSTRAINT "routines_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"name" text NOT NULL,
	"bow_type" text NOT NULL,
	"level" text NOT NULL,
	"handedness" text NOT NULL,
	"role" text NOT NULL,
	"units" text NOT NULL,
	"premium_until" timestamp (3) with time zone,
	CONSTRAINT "profiles_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "ends" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"round_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"distance_m" double precision,
	"arrows" jsonb NOT NULL,
	"deleted_arrow_ids" uuid[] NOT NULL,
	CONSTRAINT "ends_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"round_type" text NOT NULL,
	"format_id" text,
	"name" text,
	"stages" jsonb NOT NULL,
	"is_indoor" boolean NOT NULL,
	"setup_id" uuid,
	"input" text NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"notes" text NOT NULL,
	"sight_move_arrow_counts" integer[] NOT NULL,
	"total" integer NOT NULL,
	"x_count" integer NOT NULL,
	"arrow_count" integer NOT NULL,
	"hit_count" integer NOT NULL,
	"is_overfull" boolean NOT NULL,
	"stage_tallies" jsonb NOT NULL,
	CONSTRAINT "rounds_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_mutations_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "coach_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"priority" text,
	"body" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_sessions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"plan_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"rescheduled_from" date,
	"phase" text NOT NULL,
	"is_light_week" boolean NOT NULL,
	"skill" text NOT NULL,
	"priority" text,
	"drill_ids" uuid[] NOT NULL,
	"carried_drill_id" uuid,
	"arrow_count" integer NOT NULL,
	CONSTRAINT "plan_sessions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"recovered_version" bigint,
	"bow_type" text NOT NULL,
	"level" text NOT NULL,
	"days_per_week" integer NOT NULL,
	"weekdays" integer[] NOT NULL,
	"start_date" date NOT NULL,
	"event_date" date NOT NULL,
	"initial_weekly_arrow_count" integer NOT NULL,
	"priority" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_outdated" boolean NOT NULL,
	"generated_on" date,
	"changes" jsonb,
	CONSTRAINT "plans_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrow_logs" ADD CONSTRAINT "arrow_logs_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_reports" ADD CONSTRAINT "form_reports_session_id_form_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."form_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "form_sessions" ADD CONSTRAINT "form_sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bow_setups" ADD CONSTRAINT "bow_setups_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "garage_settings" ADD CONSTRAINT "garage_settings_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sight_marks" ADD CONSTRAINT "sight_marks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tuning_logs" ADD CONSTRAINT "tuning_logs_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_undo_logs" ADD CONSTRAINT "import_undo_logs_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_reporter_id_accounts_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_reported_id_accounts_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_accounts_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_accounts_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_issuer_id_accounts_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_issuer_id_accounts_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_redeemer_id_accounts_id_fk" FOREIGN KEY ("redeemer_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_accounts_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_host_id_accounts_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_guest_id_accounts_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mental_conversations" ADD CONSTRAINT "mental_conversations_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programme_sessions" ADD CONSTRAINT "programme_sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ends" ADD CONSTRAINT "ends_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reports" ADD CONSTRAINT "coach_reports_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_sessions" ADD CONSTRAINT "plan_sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "entitlements_account_id_index" ON "entitlements" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "arrow_logs_owner_id_version_index" ON "arrow_logs" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "goals_owner_id_version_index" ON "goals" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "form_sessions_owner_id_sequence_index" ON "form_sessions" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE INDEX "form_sessions_job_id_index" ON "form_sessions" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "bow_setups_owner_id_version_index" ON "bow_setups" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "garage_settings_owner_id_version_index" ON "garage_settings" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "sight_marks_owner_id_version_index" ON "sight_marks" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "tuning_logs_owner_id_version_index" ON "tuning_logs" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "imports_owner_id_index" ON "imports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "imports_job_id_index" ON "imports" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "abuse_reports_link_id_index" ON "abuse_reports" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "link_codes_issuer_id_index" ON "link_codes" USING btree ("issuer_id");--> statement-breakpoint
CREATE INDEX "link_codes_expires_at_index" ON "link_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "links_redeemer_id_index" ON "links" USING btree ("redeemer_id");--> statement-breakpoint
CREATE INDEX "messages_link_id_attachment_id_index" ON "messages" USING btree ("link_id","attachment_id") WHERE attachment_id is not null;--> statement-breakpoint
CREATE INDEX "matches_host_id_created_at_index" ON "matches" USING btree ("host_id","created_at");--> statement-breakpoint
CREATE INDEX "matches_guest_id_created_at_index" ON "matches" USING btree ("guest_id","created_at");--> statement-breakpoint
CREATE INDEX "matches_deadline_at_index" ON "matches" USING btree ("deadline_at") WHERE deadline_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "matches_rematch_of_id_index" ON "matches" USING btree ("rematch_of_id") WHERE rematch_of_id is not null and status <> 'finished';--> statement-breakpoint
CREATE INDEX "journal_entries_owner_id_version_index" ON "journal_entries" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "journal_entries_owner_id_round_id_index" ON "journal_entries" USING btree ("owner_id","round_id");--> statement-breakpoint
CREATE INDEX "mental_conversations_owner_id_updated_at_index" ON "mental_conversations" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mental_conversations_owner_id_index" ON "mental_conversations" USING btree ("owner_id") WHERE "mental_conversations"."preview" is null;--> statement-breakpoint
CREATE INDEX "programme_sessions_owner_id_version_index" ON "programme_sessions" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "routines_owner_id_version_index" ON "routines" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "profiles_owner_id_version_index" ON "profiles" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "ends_owner_id_version_index" ON "ends" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "ends_owner_id_round_id_index" ON "ends" USING btree ("owner_id","round_id");--> statement-breakpoint
CREATE INDEX "rounds_owner_id_version_index" ON "rounds" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "rounds_owner_id_started_at_index" ON "rounds" USING btree ("owner_id","started_at");--> statement-breakpoint
CREATE INDEX "coach_reports_owner_id_created_at_index" ON "coach_reports" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "plan_sessions_owner_id_version_index" ON "plan_sessions" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "plan_sessions_owner_id_date_index" ON "plan_sessions" USING btree ("owner_id","date");--> statement-breakpoint
CREATE INDEX "plans_owner_id_version_index" ON "plans" USING btree ("owner_id","version");