CREATE TYPE "public"."user_role" AS ENUM('porter', 'admin', 'manager');--> statement-breakpoint
CREATE TYPE "public"."issue_outcome" AS ENUM('warned', 'fined', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."issue_status" AS ENUM('open', 'sent', 'acknowledged', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."issue_type" AS ENUM('violation', 'debris', 'other');--> statement-breakpoint
CREATE TYPE "public"."pickup_status" AS ENUM('collected', 'no_bin', 'skipped', 'pending');--> statement-breakpoint
CREATE TYPE "public"."shift_status" AS ENUM('open', 'closed', 'auto_closed');--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"logo_id" uuid,
	"primary_color" text DEFAULT '#FFA13D' NOT NULL,
	"accent_color" text DEFAULT '#5AC8FA' NOT NULL,
	"timezone" text NOT NULL,
	"report_send_time" text DEFAULT '07:00' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitation_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"issuer_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"invitation_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"property_ids" uuid[] DEFAULT '{}' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "password_reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"issuer_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"porter_role_ended_at" timestamp (3) with time zone,
	"deactivated_at" timestamp (3) with time zone,
	"active" boolean GENERATED ALWAYS AS (deactivated_at is null) STORED NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "issue_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issue_id" uuid NOT NULL,
	"manager_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	CONSTRAINT "issue_deliveries_channel_unique" UNIQUE("issue_id","manager_id","channel")
);
--> statement-breakpoint
CREATE TABLE "issue_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "issue_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"issue_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"outcome" "issue_outcome",
	"note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"unit_id" uuid,
	"reporter_id" uuid NOT NULL,
	"type" "issue_type" NOT NULL,
	"category" text,
	"note" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"service_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"status" "issue_status" DEFAULT 'open' NOT NULL,
	"outcome" "issue_outcome",
	"outcome_note" text DEFAULT '' NOT NULL,
	"is_urgent" boolean GENERATED ALWAYS AS (category is not distinct from 'hazard' and status <> 'resolved') STORED NOT NULL,
	"delivery_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"ref_unit_id" uuid,
	"ref_pickup_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_sequence_unique" UNIQUE("property_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "thread_read_positions" (
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "thread_read_positions_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"session_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	CONSTRAINT "pending_pushes_session_id_notification_id_pk" PRIMARY KEY("session_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"content" jsonb NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "push_requests_idempotency_key_unique" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "photo_retention_policies" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"retention_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"photo_key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"storage_key" text,
	"sha256" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"app_version" text,
	"device_model" text,
	"is_reference_confirmed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "building_summaries" (
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"building_id" uuid NOT NULL,
	"unit_count" integer DEFAULT 0 NOT NULL,
	"collected_count" integer DEFAULT 0 NOT NULL,
	"no_bin_count" integer DEFAULT 0 NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"photo_count" integer DEFAULT 0 NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "building_summaries_property_id_service_date_building_id_pk" PRIMARY KEY("property_id","service_date","building_id")
);
--> statement-breakpoint
CREATE TABLE "pickups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shift_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"porter_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"revision" integer NOT NULL,
	"status" "pickup_status" NOT NULL,
	"reason" text,
	"photo_key" uuid,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"anomaly_codes" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "pickups_photo_key_unique" UNIQUE("photo_key")
);
--> statement-breakpoint
CREATE TABLE "unit_results" (
	"unit_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"property_id" uuid NOT NULL,
	"building_id" uuid NOT NULL,
	"is_scheduled" boolean NOT NULL,
	"status" "pickup_status" DEFAULT 'pending' NOT NULL,
	"pickup_id" uuid,
	"shift_id" uuid,
	"has_photo" boolean DEFAULT false NOT NULL,
	CONSTRAINT "unit_results_unit_id_service_date_pk" PRIMARY KEY("unit_id","service_date")
);
--> statement-breakpoint
CREATE TABLE "buildings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"label" text NOT NULL,
	"sort_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "buildings_label_unique" UNIQUE("property_id","label")
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"region" text,
	"timezone" text NOT NULL,
	"access_notes" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geofence_radius_m" integer DEFAULT 150 NOT NULL,
	"qr_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "properties_qr_token_unique" UNIQUE("qr_token")
);
--> statement-breakpoint
CREATE TABLE "property_managers" (
	"property_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "property_managers_property_id_user_id_pk" PRIMARY KEY("property_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"number" text NOT NULL,
	"sort_order" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "units_number_unique" UNIQUE("building_id","number")
);
--> statement-breakpoint
CREATE TABLE "nightly_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"revision" integer NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"pdf_key" text NOT NULL,
	"is_serviced" boolean NOT NULL,
	"unit_count" integer NOT NULL,
	"collected_count" integer NOT NULL,
	"no_bin_count" integer NOT NULL,
	"skipped_count" integer NOT NULL,
	"issue_count" integer NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "nightly_reports_revision_unique" UNIQUE("property_id","service_date","revision")
);
--> statement-breakpoint
CREATE TABLE "report_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"manager_id" uuid NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	CONSTRAINT "report_deliveries_manager_unique" UNIQUE("report_id","manager_id")
);
--> statement-breakpoint
CREATE TABLE "report_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"is_queued" boolean DEFAULT false NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "report_requests_date_unique" UNIQUE("property_id","service_date")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"spanish_text" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbound_sms_receipts" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resident_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"unit_number" text NOT NULL,
	"phone_e164" text NOT NULL,
	"language" text NOT NULL,
	"consent_at" timestamp (3) with time zone NOT NULL,
	"consent_text" text NOT NULL,
	CONSTRAINT "resident_contacts_phone_unique" UNIQUE("phone_e164","property_id")
);
--> statement-breakpoint
CREATE TABLE "service_notice_states" (
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"is_reminder_queued" boolean NOT NULL,
	"cancellation_key" text,
	CONSTRAINT "service_notice_states_property_id_service_date_pk" PRIMARY KEY("property_id","service_date")
);
--> statement-breakpoint
CREATE TABLE "sms_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"is_bulk" boolean DEFAULT false NOT NULL,
	"contact_id" uuid,
	"reply_phone_e164" text,
	"service_date" date,
	"announcement_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_preferences" (
	"phone_e164" text PRIMARY KEY NOT NULL,
	"opted_out" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "return_visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"note" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"pickup_id" uuid
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"scheduled_service_id" uuid NOT NULL,
	"porter_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "assignments_porter_unique" UNIQUE("scheduled_service_id","porter_id")
);
--> statement-breakpoint
CREATE TABLE "default_porters" (
	"service_route_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"porter_id" uuid NOT NULL,
	CONSTRAINT "default_porters_service_route_id_weekday_porter_id_pk" PRIMARY KEY("service_route_id","weekday","porter_id")
);
--> statement-breakpoint
CREATE TABLE "scheduled_services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_route_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"window_start_at" timestamp (3) with time zone NOT NULL,
	"window_end_at" timestamp (3) with time zone NOT NULL,
	"auto_close_at" timestamp (3) with time zone NOT NULL,
	"snapshot_building_ids" uuid[],
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"is_reassigned" boolean DEFAULT false NOT NULL,
	CONSTRAINT "scheduled_services_date_unique" UNIQUE("service_route_id","service_date")
);
--> statement-breakpoint
CREATE TABLE "service_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"name" text NOT NULL,
	"building_order" uuid[] NOT NULL,
	"service_days" integer[] NOT NULL,
	"window_start" text NOT NULL,
	"window_end" text NOT NULL,
	"generated_through_date" date,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "service_summaries" (
	"scheduled_service_id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"window_end_at" timestamp (3) with time zone NOT NULL,
	"unit_count" integer NOT NULL,
	"collected_count" integer NOT NULL,
	"no_bin_count" integer NOT NULL,
	"route_unit_count" integer NOT NULL,
	"route_collected_count" integer NOT NULL,
	"route_no_bin_count" integer NOT NULL,
	"is_report_requested" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"assignment_id" uuid NOT NULL,
	"porter_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"service_date" date NOT NULL,
	"status" "shift_status" DEFAULT 'open' NOT NULL,
	"clock_in_at" timestamp (3) with time zone NOT NULL,
	"clock_in_lat" double precision NOT NULL,
	"clock_in_lng" double precision NOT NULL,
	"clock_in_accuracy_m" double precision NOT NULL,
	"clock_in_anomaly_codes" text[] DEFAULT '{}' NOT NULL,
	"clock_out_at" timestamp (3) with time zone,
	"clock_out_lat" double precision,
	"clock_out_lng" double precision,
	"clock_out_anomaly_codes" text[] DEFAULT '{}' NOT NULL,
	"last_location_at" timestamp (3) with time zone NOT NULL,
	"last_lat" double precision NOT NULL,
	"last_lng" double precision NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"collected_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invitation_tokens" ADD CONSTRAINT "invitation_tokens_issuer_id_users_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_tokens" ADD CONSTRAINT "invitation_tokens_invitation_id_invitations_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."invitations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_issuer_id_users_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_deliveries" ADD CONSTRAINT "issue_deliveries_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_deliveries" ADD CONSTRAINT "issue_deliveries_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_events" ADD CONSTRAINT "issue_events_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_events" ADD CONSTRAINT "issue_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_ref_unit_id_units_id_fk" FOREIGN KEY ("ref_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_ref_pickup_id_pickups_id_fk" FOREIGN KEY ("ref_pickup_id") REFERENCES "public"."pickups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_positions" ADD CONSTRAINT "thread_read_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_positions" ADD CONSTRAINT "thread_read_positions_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_requests" ADD CONSTRAINT "push_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_retention_policies" ADD CONSTRAINT "photo_retention_policies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "building_summaries" ADD CONSTRAINT "building_summaries_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "building_summaries" ADD CONSTRAINT "building_summaries_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pickups" ADD CONSTRAINT "pickups_photo_key_photos_photo_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("photo_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_results" ADD CONSTRAINT "unit_results_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buildings" ADD CONSTRAINT "buildings_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_managers" ADD CONSTRAINT "property_managers_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_managers" ADD CONSTRAINT "property_managers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nightly_reports" ADD CONSTRAINT "nightly_reports_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_deliveries" ADD CONSTRAINT "report_deliveries_report_id_nightly_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."nightly_reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_deliveries" ADD CONSTRAINT "report_deliveries_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_requests" ADD CONSTRAINT "report_requests_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_contacts" ADD CONSTRAINT "resident_contacts_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_notice_states" ADD CONSTRAINT "service_notice_states_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_contact_id_resident_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."resident_contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_visits" ADD CONSTRAINT "return_visits_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_visits" ADD CONSTRAINT "return_visits_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_visits" ADD CONSTRAINT "return_visits_pickup_id_pickups_id_fk" FOREIGN KEY ("pickup_id") REFERENCES "public"."pickups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_scheduled_service_id_scheduled_services_id_fk" FOREIGN KEY ("scheduled_service_id") REFERENCES "public"."scheduled_services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_porter_id_users_id_fk" FOREIGN KEY ("porter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_porters" ADD CONSTRAINT "default_porters_service_route_id_service_routes_id_fk" FOREIGN KEY ("service_route_id") REFERENCES "public"."service_routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_porters" ADD CONSTRAINT "default_porters_porter_id_users_id_fk" FOREIGN KEY ("porter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_services" ADD CONSTRAINT "scheduled_services_service_route_id_service_routes_id_fk" FOREIGN KEY ("service_route_id") REFERENCES "public"."service_routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_services" ADD CONSTRAINT "scheduled_services_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_routes" ADD CONSTRAINT "service_routes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_summaries" ADD CONSTRAINT "service_summaries_scheduled_service_id_scheduled_services_id_fk" FOREIGN KEY ("scheduled_service_id") REFERENCES "public"."scheduled_services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_porter_id_users_id_fk" FOREIGN KEY ("porter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitation_tokens_invitation_id_index" ON "invitation_tokens" USING btree ("invitation_id");--> statement-breakpoint
CREATE INDEX "password_reset_tokens_user_id_index" ON "password_reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_role_index" ON "users" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "issue_events_issue_id_index" ON "issue_events" USING btree ("issue_id");--> statement-breakpoint
CREATE INDEX "issues_company_id_is_urgent_created_at_id_index" ON "issues" USING btree ("company_id","is_urgent","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_property_id_is_urgent_created_at_id_index" ON "issues" USING btree ("property_id","is_urgent","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_reporter_id_is_urgent_created_at_id_index" ON "issues" USING btree ("reporter_id","is_urgent","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_property_id_service_date_index" ON "issues" USING btree ("property_id","service_date");--> statement-breakpoint
CREATE INDEX "issues_unit_id_created_at_index" ON "issues" USING btree ("unit_id","created_at");--> statement-breakpoint
CREATE INDEX "issues_photo_keys_index" ON "issues" USING gin ("photo_keys");--> statement-breakpoint
CREATE INDEX "issues_unresolved_index" ON "issues" USING btree ("company_id","property_id","status") WHERE status <> 'resolved';--> statement-breakpoint
CREATE INDEX "issues_open_index" ON "issues" USING btree ("received_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "issues_delivery_check_index" ON "issues" USING btree ("delivery_check_at") WHERE delivery_check_at is not null;--> statement-breakpoint
CREATE INDEX "messages_sender_id_property_id_sequence_index" ON "messages" USING btree ("sender_id","property_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_photo_keys_index" ON "messages" USING gin ("photo_keys");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "pending_pushes_notification_id_index" ON "pending_pushes" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "push_registrations_user_id_index" ON "push_registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_requests_sent_at_index" ON "push_requests" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "photos_sha256_index" ON "photos" USING hash ("sha256");--> statement-breakpoint
CREATE INDEX "photos_retention_index" ON "photos" USING btree ("uploader_id","uploaded_at") WHERE storage_key is not null;--> statement-breakpoint
CREATE INDEX "photos_cleanup_index" ON "photos" USING btree ("uploaded_at") WHERE not is_reference_confirmed;--> statement-breakpoint
CREATE INDEX "pickups_unit_id_service_date_index" ON "pickups" USING btree ("unit_id","service_date");--> statement-breakpoint
CREATE INDEX "unit_results_property_id_service_date_building_id_index" ON "unit_results" USING btree ("property_id","service_date","building_id");--> statement-breakpoint
CREATE INDEX "properties_company_id_name_index" ON "properties" USING btree ("company_id","name");--> statement-breakpoint
CREATE INDEX "property_managers_user_id_index" ON "property_managers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "units_number_search_index" ON "units" USING gin (array_remove(regexp_split_to_array(lower("number"), '[^[:alnum:]]+|(?<=[0-9])(?=[[:alpha:]])|(?<=[[:alpha:]])(?=[0-9])'), ''));--> statement-breakpoint
CREATE INDEX "units_active_index" ON "units" USING btree ("building_id") WHERE active;--> statement-breakpoint
CREATE INDEX "nightly_reports_company_id_service_date_index" ON "nightly_reports" USING btree ("company_id","service_date");--> statement-breakpoint
CREATE INDEX "announcements_property_id_created_at_id_index" ON "announcements" USING btree ("property_id","created_at","id");--> statement-breakpoint
CREATE INDEX "resident_contacts_property_id_consent_at_id_index" ON "resident_contacts" USING btree ("property_id","consent_at","id");--> statement-breakpoint
CREATE INDEX "sms_messages_due_index" ON "sms_messages" USING btree ("is_bulk","next_attempt_at") WHERE status = 'queued';--> statement-breakpoint
CREATE UNIQUE INDEX "sms_messages_queued_notice_unique" ON "sms_messages" USING btree ("contact_id","kind","service_date") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "sms_messages_contact_id_index" ON "sms_messages" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "sms_messages_announcement_id_created_at_index" ON "sms_messages" USING btree ("announcement_id","created_at");--> statement-breakpoint
CREATE INDEX "return_visits_unit_id_index" ON "return_visits" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "return_visits_property_id_requested_at_index" ON "return_visits" USING btree ("property_id","requested_at");--> statement-breakpoint
CREATE INDEX "assignments_porter_id_service_date_index" ON "assignments" USING btree ("porter_id","service_date");--> statement-breakpoint
CREATE INDEX "scheduled_services_property_id_service_date_index" ON "scheduled_services" USING btree ("property_id","service_date");--> statement-breakpoint
CREATE INDEX "scheduled_services_window_end_at_index" ON "scheduled_services" USING btree ("window_end_at");--> statement-breakpoint
CREATE INDEX "scheduled_services_snapshot_due_index" ON "scheduled_services" USING btree ("window_start_at") WHERE snapshot_building_ids is null and cancelled_at is null;--> statement-breakpoint
CREATE INDEX "service_routes_property_id_index" ON "service_routes" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "service_summaries_property_id_service_date_index" ON "service_summaries" USING btree ("property_id","service_date");--> statement-breakpoint
CREATE INDEX "service_summaries_report_due_index" ON "service_summaries" USING btree ("window_end_at") WHERE not is_report_requested;--> statement-breakpoint
CREATE INDEX "shifts_assignment_id_index" ON "shifts" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "shifts_property_id_service_date_index" ON "shifts" USING btree ("property_id","service_date");--> statement-breakpoint
CREATE INDEX "shifts_porter_id_service_date_index" ON "shifts" USING btree ("porter_id","service_date");--> statement-breakpoint
CREATE INDEX "shifts_porter_id_clock_in_at_index" ON "shifts" USING btree ("porter_id","clock_in_at");--> statement-breakpoint
CREATE INDEX "shifts_open_index" ON "shifts" USING btree ("property_id") WHERE status = 'open';