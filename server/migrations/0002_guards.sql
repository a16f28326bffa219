CALL secure_tenant_table('businesses', 'id');
--> statement-breakpoint
CALL secure_tenant_tables();
--> statement-breakpoint
GRANT SELECT ON leases TO crm_tenant;
--> statement-breakpoint
ALTER TABLE appointments ADD CONSTRAINT no_double_booking EXCLUDE USING gist (
  member_id WITH =,
  booked_span(start, duration_min) WITH &&
) WHERE (status <> 'cancelled');
