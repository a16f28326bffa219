CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"country" text DEFAULT 'US' NOT NULL,
	"hours" jsonb NOT NULL,
	"services" jsonb NOT NULL,
	"phone_number" text,
	"forwarded_number" text,
	"greeting" text DEFAULT '' NOT NULL,
	"personality" text DEFAULT '' NOT NULL,
	"line_wording" jsonb,
	"voice_id" text DEFAULT '' NOT NULL,
	"transfer_numbers" text[] DEFAULT '{}' NOT NULL,
	"booking_notice_min" integer DEFAULT 120 NOT NULL,
	"postal_address" text,
	"payment_account_id" text,
	"calendar_connected" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "members_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"may_create_business" boolean NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"service" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"address" text,
	"status" text DEFAULT 'booked' NOT NULL,
	"booked_via" text DEFAULT 'manual' NOT NULL,
	"external_event_id" text,
	"sync_state" text DEFAULT 'pending' NOT NULL,
	CONSTRAINT "appointments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "calendar_busy" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "calendar_busy_business_id_start_end_pk" PRIMARY KEY("business_id","start","end")
);
--> statement-breakpoint
CREATE TABLE "calendar_changes" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"appointment_id" uuid NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"has_failed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "calendar_changes_business_id_appointment_id_pk" PRIMARY KEY("business_id","appointment_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_connections" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"consent_id" uuid,
	"refresh_token" text,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"calendar_id" text,
	"due_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"problem" text,
	"owner_id" uuid
);
--> statement-breakpoint
CREATE TABLE "simulated_google_accounts" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"account" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid,
	"direction" text NOT NULL,
	"from" text NOT NULL,
	"to" text NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"handled_by" text DEFAULT 'assistant' NOT NULL,
	"member_id" uuid,
	"outcome" text DEFAULT 'missed' NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"findings" jsonb DEFAULT '{"outcome":"missed"}'::jsonb NOT NULL,
	"recorded" boolean DEFAULT false NOT NULL,
	"transcript" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"summary" text,
	"summary_source" text,
	"action_items" text[] DEFAULT '{}' NOT NULL,
	"appointment_id" uuid,
	"deal_id" uuid,
	"status" text DEFAULT 'live' NOT NULL,
	"telephony_call_id" text NOT NULL,
	"owner_id" uuid,
	CONSTRAINT "calls_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "campaign_batches" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"cause" text,
	"size" integer NOT NULL,
	"people" jsonb NOT NULL,
	CONSTRAINT "campaign_batches_business_id_campaign_id_position_pk" PRIMARY KEY("business_id","campaign_id","position")
);
--> statement-breakpoint
CREATE TABLE "campaign_parts" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"contact_ids" uuid[] NOT NULL,
	CONSTRAINT "campaign_parts_business_id_campaign_id_pk" PRIMARY KEY("business_id","campaign_id")
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"name" text NOT NULL,
	"channel" text NOT NULL,
	"audience" jsonb NOT NULL,
	"skip_recent" boolean DEFAULT false NOT NULL,
	"split_id" uuid,
	"subject" text,
	"body" text NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"status" text DEFAULT 'draft' NOT NULL,
	"reason" text,
	"confirmed_by_id" uuid,
	"confirmed_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"resumed_at" timestamp (3) with time zone,
	CONSTRAINT "campaigns_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "consent_changes" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"position" bigserial NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"opted_out" boolean NOT NULL,
	"source" text NOT NULL,
	"member_id" uuid,
	"words" text,
	"message_id" uuid,
	CONSTRAINT "consent_changes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"opted_out" boolean NOT NULL,
	"by_customer" boolean DEFAULT false NOT NULL,
	"changed_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	CONSTRAINT "consents_business_id_channel_address_pk" PRIMARY KEY("business_id","channel","address")
);
--> statement-breakpoint
CREATE TABLE "dead_addresses" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	CONSTRAINT "dead_addresses_business_id_channel_address_pk" PRIMARY KEY("business_id","channel","address")
);
--> statement-breakpoint
CREATE TABLE "sending_rules" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"open" text NOT NULL,
	"close" text NOT NULL,
	"days" smallint[] NOT NULL,
	"heeds_recipient_zone" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"type" text DEFAULT 'lead' NOT NULL,
	"first_name" text DEFAULT '' NOT NULL,
	"last_name" text,
	"phone" text,
	"email" text,
	"address" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"source" text DEFAULT 'manual' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (CASE first_name WHEN '' THEN 'zzzz' || coalesce(phone, email, '') ELSE folded(first_name || ' ' || coalesce(last_name, '')) END) STORED NOT NULL,
	CONSTRAINT "contacts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"is_unread" boolean GENERATED ALWAYS AS (unread_count > 0) STORED NOT NULL,
	"draft_id" uuid,
	"draft_source" text,
	CONSTRAINT "conversations_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid NOT NULL,
	"title" text NOT NULL,
	"stage" text DEFAULT 'new' NOT NULL,
	"value_cents" bigint DEFAULT 0 NOT NULL,
	"expected_close" date,
	"stage_changed_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	CONSTRAINT "deals_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"position" bigserial NOT NULL,
	"contact_id" uuid,
	"deal_id" uuid,
	"number" text NOT NULL,
	"items" jsonb NOT NULL,
	"tax_rate_pct" numeric DEFAULT 0 NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"page_token" text,
	"status" text DEFAULT 'draft' NOT NULL,
	CONSTRAINT "estimates_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"position" bigserial NOT NULL,
	"contact_id" uuid,
	"deal_id" uuid,
	"number" text NOT NULL,
	"items" jsonb NOT NULL,
	"tax_rate_pct" numeric DEFAULT 0 NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"page_token" text,
	"estimate_id" uuid,
	"due_date" date NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"payment_link_url" text,
	"payment_ref" text,
	"payment_link_problem" text,
	"payment_link_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "stripe_accounts" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"account_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_up_rules" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"rules" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid NOT NULL,
	"source_type" text,
	"source_id" uuid,
	"appointment_id" uuid,
	"visit_start" timestamp (3) with time zone,
	"purpose" text NOT NULL,
	"channel" text NOT NULL,
	"caller" text DEFAULT 'assistant' NOT NULL,
	"reason" text NOT NULL,
	"topic" text,
	"text_number" text,
	"address" text,
	"subject" text,
	"body" text,
	"requested_at" timestamp (3) with time zone,
	"by_hand" boolean DEFAULT false NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL,
	"held_until" timestamp (3) with time zone,
	"wake_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"result" text,
	"note" text,
	"needs_person" boolean DEFAULT false NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"tried_at" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"left_message" boolean DEFAULT false NOT NULL,
	"message_id" uuid,
	"owner_id" uuid,
	"steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"replied_at" timestamp (3) with time zone,
	"booked_at" timestamp (3) with time zone,
	CONSTRAINT "follow_ups_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid,
	"kind" text NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"summary" text NOT NULL,
	"note" text,
	"problem" text,
	"problem_note" text,
	"follow_up_id" uuid,
	"call_id" uuid,
	"appointment_id" uuid,
	"conversation_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"ring_at" timestamp (3) with time zone,
	"ring_rounds" integer DEFAULT 0 NOT NULL,
	"owner_id" uuid,
	CONSTRAINT "tasks_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"done" integer NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "import_progress_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "arrivals" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"fingerprint" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "arrivals_business_id_fingerprint_pk" PRIMARY KEY("business_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"message_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"name" text NOT NULL,
	"media_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"content" "bytea",
	CONSTRAINT "attachments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "incoming_parts" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"sender" text NOT NULL,
	"reference" integer NOT NULL,
	"total" smallint NOT NULL,
	"index" smallint NOT NULL,
	"body" text NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "incoming_parts_business_id_sender_reference_total_index_pk" PRIMARY KEY("business_id","sender","reference","total","index")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"position" bigserial NOT NULL,
	"conversation_id" uuid,
	"contact_id" uuid,
	"campaign_id" uuid,
	"direction" text NOT NULL,
	"channel" text NOT NULL,
	"kind" text NOT NULL,
	"address" text,
	"subject" text,
	"body" text NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"cause" text,
	"ai_drafted" boolean DEFAULT false NOT NULL,
	"provider_id" text,
	"in_reply_to" text,
	"send_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"heeds_recipient_zone" boolean DEFAULT false NOT NULL,
	"segments" smallint DEFAULT 1 NOT NULL,
	"priority" smallint DEFAULT 0 NOT NULL,
	"held" boolean DEFAULT false NOT NULL,
	"cancel_reason" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"owner_id" uuid,
	"claimed_at" timestamp (3) with time zone,
	CONSTRAINT "messages_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "text_parts" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"message_id" uuid NOT NULL,
	"index" smallint NOT NULL,
	"provider_id" text NOT NULL,
	"taken_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"has_receipt" boolean DEFAULT false NOT NULL,
	"failure" text,
	CONSTRAINT "text_parts_message_id_index_pk" PRIMARY KEY("message_id","index")
);
--> statement-breakpoint
CREATE TABLE "text_rates" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business() NOT NULL,
	"next_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_receipts" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"sender" text NOT NULL,
	"recipient" text NOT NULL,
	"failure" text,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT business_now() NOT NULL,
	"contact_id" uuid NOT NULL,
	"call_id" uuid,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "notes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"business_id" uuid DEFAULT current_business() NOT NULL,
	"position" bigserial NOT NULL,
	"channel" text NOT NULL,
	"to" text NOT NULL,
	"from" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"body" text,
	"raw_mail" text,
	CONSTRAINT "deliveries_business_id_position_pk" PRIMARY KEY("business_id","position")
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointment_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointment_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "call_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "call_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "call_appointment" FOREIGN KEY ("business_id","appointment_id") REFERENCES "public"."appointments"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "call_deal" FOREIGN KEY ("business_id","deal_id") REFERENCES "public"."deals"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_batches" ADD CONSTRAINT "batch_campaign" FOREIGN KEY ("business_id","campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_parts" ADD CONSTRAINT "part_campaign" FOREIGN KEY ("business_id","campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaign_confirmer" FOREIGN KEY ("business_id","confirmed_by_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_changes" ADD CONSTRAINT "consent_change_member" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_changes" ADD CONSTRAINT "consent_change_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversation_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deal_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimate_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimate_deal" FOREIGN KEY ("business_id","deal_id") REFERENCES "public"."deals"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoice_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoice_deal" FOREIGN KEY ("business_id","deal_id") REFERENCES "public"."deals"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoice_estimate" FOREIGN KEY ("business_id","estimate_id") REFERENCES "public"."estimates"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_up_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_up_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "task_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachment_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "message_conversation" FOREIGN KEY ("business_id","conversation_id") REFERENCES "public"."conversations"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "message_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "message_campaign" FOREIGN KEY ("business_id","campaign_id") REFERENCES "public"."campaigns"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_parts" ADD CONSTRAINT "part_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "note_contact" FOREIGN KEY ("business_id","contact_id") REFERENCES "public"."contacts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "note_call" FOREIGN KEY ("business_id","call_id") REFERENCES "public"."calls"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_business_per_number" ON "businesses" USING btree ("phone_number");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_by_code" ON "invites" USING btree ("code_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "one_business_per_user" ON "members" USING btree ("user_id") WHERE "members"."active";--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "appointments_by_start" ON "appointments" USING btree ("business_id","start","id");--> statement-breakpoint
CREATE INDEX "appointments_upcoming" ON "appointments" USING btree ("start") WHERE "appointments"."status" IN ('booked', 'reminded');--> statement-breakpoint
CREATE INDEX "appointments_by_contact" ON "appointments" USING btree ("business_id","contact_id","start");--> statement-breakpoint
CREATE INDEX "calls_by_start" ON "calls" USING btree ("business_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_by_contact" ON "calls" USING btree ("business_id","contact_id","started_at");--> statement-breakpoint
CREATE INDEX "calls_unfinished" ON "calls" USING btree ("owner_id") WHERE "calls"."status" in ('live', 'processing');--> statement-breakpoint
CREATE INDEX "consent_changes_by_address" ON "consent_changes" USING btree ("business_id","address","position");--> statement-breakpoint
CREATE INDEX "consent_changes_by_message" ON "consent_changes" USING btree ("message_id") WHERE "consent_changes"."message_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "contacts_by_phone" ON "contacts" USING btree ("business_id","phone");--> statement-breakpoint
CREATE INDEX "contacts_by_email" ON "contacts" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "contacts_by_name" ON "contacts" USING btree ("business_id","sort_name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_conversation_per_channel" ON "conversations" USING btree ("business_id","contact_id","channel");--> statement-breakpoint
CREATE INDEX "conversations_in_inbox" ON "conversations" USING btree ("business_id","is_unread","last_message_at","id") WHERE "conversations"."last_message_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "deals_by_stage" ON "deals" USING btree ("business_id","stage","stage_changed_at","id");--> statement-breakpoint
CREATE INDEX "deals_by_contact" ON "deals" USING btree ("business_id","contact_id");--> statement-breakpoint
CREATE UNIQUE INDEX "estimates_by_number" ON "estimates" USING btree ("business_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "estimates_by_token" ON "estimates" USING btree ("page_token");--> statement-breakpoint
CREATE INDEX "estimates_in_order" ON "estimates" USING btree ("business_id","position");--> statement-breakpoint
CREATE INDEX "estimates_by_contact" ON "estimates" USING btree ("contact_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_by_number" ON "invoices" USING btree ("business_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_by_token" ON "invoices" USING btree ("page_token");--> statement-breakpoint
CREATE INDEX "invoices_in_order" ON "invoices" USING btree ("business_id","position");--> statement-breakpoint
CREATE INDEX "invoices_by_contact" ON "invoices" USING btree ("contact_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_invoice_per_estimate" ON "invoices" USING btree ("business_id","estimate_id");--> statement-breakpoint
CREATE INDEX "invoices_by_status" ON "invoices" USING btree ("business_id","status","position");--> statement-breakpoint
CREATE INDEX "invoices_by_payment_ref" ON "invoices" USING btree ("payment_ref");--> statement-breakpoint
CREATE INDEX "invoices_falling_due" ON "invoices" USING btree ("business_id","due_date") WHERE "invoices"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "follow_ups_by_creation" ON "follow_ups" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_contact" ON "follow_ups" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_source" ON "follow_ups" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_text_number" ON "follow_ups" USING btree ("text_number") WHERE "follow_ups"."text_number" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "follow_ups_coming_up" ON "follow_ups" USING btree ("business_id","next_at","id") WHERE "follow_ups"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "follow_ups_by_end" ON "follow_ups" USING btree ("business_id","ended_at","id") WHERE "follow_ups"."ended_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "follow_ups_to_wake" ON "follow_ups" USING btree ("wake_at") WHERE "follow_ups"."wake_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "follow_ups_being_dialled" ON "follow_ups" USING btree ("owner_id") WHERE "follow_ups"."owner_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_by_contact" ON "tasks" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "tasks_by_call" ON "tasks" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "tasks_open" ON "tasks" USING btree ("business_id","urgent","created_at","id") WHERE "tasks"."status" = 'open';--> statement-breakpoint
CREATE INDEX "tasks_to_ring" ON "tasks" USING btree ("ring_at") WHERE "tasks"."ring_at" IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "attachments_by_message" ON "attachments" USING btree ("message_id","position");--> statement-breakpoint
CREATE INDEX "messages_by_conversation" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE INDEX "messages_by_contact" ON "messages" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "messages_by_campaign" ON "messages" USING btree ("campaign_id","status","position") WHERE "messages"."campaign_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_outside_campaigns" ON "messages" USING btree ("business_id","position") WHERE "messages"."campaign_id" IS NULL;--> statement-breakpoint
CREATE INDEX "messages_to_send" ON "messages" USING btree ("business_id","channel","priority","send_at","position") WHERE "messages"."status" = 'queued' AND NOT "messages"."held";--> statement-breakpoint
CREATE INDEX "messages_unanswered" ON "messages" USING btree ("address") WHERE "messages"."status" IN ('sending', 'unconfirmed');--> statement-breakpoint
CREATE INDEX "text_parts_by_provider_id" ON "text_parts" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "notes_by_contact" ON "notes" USING btree ("business_id","contact_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_by_creation" ON "notes" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_by_call" ON "notes" USING btree ("business_id","call_id");