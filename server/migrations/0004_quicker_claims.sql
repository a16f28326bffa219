DROP INDEX "messages_unanswered";--> statement-breakpoint
DROP INDEX "messages_by_campaign";--> statement-breakpoint
DROP INDEX "messages_to_send";--> statement-breakpoint
ALTER TABLE "messages" DROP CONSTRAINT "messages_business_id_id_pk" CASCADE;--> statement-breakpoint
ALTER TABLE "messages" SET (fillfactor = 50);--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "stage" text GENERATED ALWAYS AS (CASE WHEN status IN ('queued', 'sending') THEN 'pending' ELSE status END) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_id_business_id_pk" PRIMARY KEY("id","business_id");--> statement-breakpoint
CREATE INDEX "messages_unconfirmed" ON "messages" USING btree ("address") WHERE "messages"."stage" = 'unconfirmed';--> statement-breakpoint
CREATE INDEX "messages_by_campaign" ON "messages" USING btree ("campaign_id","stage","position") WHERE "messages"."campaign_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_to_send" ON "messages" USING btree ("business_id","channel","held","priority","send_at","position") WHERE "messages"."stage" = 'pending';--> statement-breakpoint
ALTER TABLE "consent_changes" ADD CONSTRAINT "consent_change_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_up_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachment_message" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."messages"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- These hold few equal keys, so looking for some whenever a page fills only slows sending.
ALTER INDEX "messages_id_business_id_pk" SET (deduplicate_items = off);--> statement-breakpoint
ALTER INDEX "messages_by_contact" SET (deduplicate_items = off);--> statement-breakpoint
ALTER INDEX "messages_by_conversation" SET (deduplicate_items = off);--> statement-breakpoint
ALTER INDEX "messages_by_campaign" SET (deduplicate_items = off);--> statement-breakpoint
ALTER INDEX "text_parts_by_provider_id" SET (deduplicate_items = off);--> statement-breakpoint
CALL secure_tenant_tables();--> statement-breakpoint
-- The planner needs figures for the new column. An empty table is better left without any.
DO $$ BEGIN IF EXISTS (SELECT FROM messages) THEN ANALYZE messages (stage); END IF; END $$;
