CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Roles belong to the whole cluster, so another database may have made this one, even just now.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'crm_tenant') THEN
    CREATE ROLE crm_tenant NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE crm_tenant;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN GRANT crm_tenant TO CURRENT_USER;
END $$;
--> statement-breakpoint
CREATE FUNCTION current_business() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('crm.business_id', true), '')::uuid;
--> statement-breakpoint
CREATE FUNCTION business_now() RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE
RETURN coalesce(nullif(current_setting('crm.now', true), '')::timestamptz, now());
--> statement-breakpoint
-- Adding minutes does not depend on the time zone, so this may stand in a constraint.
CREATE FUNCTION booked_span(start timestamptz, minutes integer) RETURNS tstzrange
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN tstzrange(start, start + make_interval(mins => minutes));
--> statement-breakpoint
-- Feeds the app's live lists. PostgreSQL sends equal notices once for each transaction.
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_business() IS NOT NULL AND EXISTS (SELECT FROM changed) THEN
    PERFORM pg_notify('crm', 'changed ' || current_business() || ' ' || TG_TABLE_NAME);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE PROCEDURE secure_tenant_table(name text, business_column text) LANGUAGE plpgsql AS $$
DECLARE action text;
BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', name);
  -- Without the sub-select the planner takes a business that is new to its statistics for empty.
  EXECUTE format('CREATE POLICY own_rows ON %I USING (%I = (SELECT current_business()))', name, business_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO crm_tenant', name);
  FOREACH action IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
    EXECUTE format(
      'CREATE TRIGGER announce_%s AFTER %s ON %I REFERENCING %s TABLE AS changed
       FOR EACH STATEMENT EXECUTE FUNCTION announce_change()',
      action, action, name, CASE action WHEN 'delete' THEN 'OLD' ELSE 'NEW' END);
  END LOOP;
END $$;
--> statement-breakpoint
-- A migration that adds a table or a foreign key ends by calling this.
CREATE PROCEDURE secure_tenant_tables() LANGUAGE plpgsql AS $$
DECLARE item record;
BEGIN
  FOR item IN
    SELECT c.relname FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
    WHERE c.relnamespace = 'public'::regnamespace AND c.relkind = 'r'
      AND a.attname = 'business_id' AND NOT c.relrowsecurity
  LOOP
    CALL secure_tenant_table(item.relname::text, 'business_id');
  END LOOP;

  -- A plain SET NULL would clear the business too, and Drizzle cannot name the one column.
  FOR item IN
    SELECT k.conrelid::regclass AS child, k.conname, pg_get_constraintdef(k.oid) AS definition, a.attname
    FROM pg_constraint k JOIN pg_attribute a ON a.attrelid = k.conrelid AND a.attnum = k.conkey[2]
    WHERE k.connamespace = 'public'::regnamespace AND k.confdeltype = 'n' AND k.confdelsetcols IS NULL
  LOOP
    EXECUTE format('ALTER TABLE %s DROP CONSTRAINT %I, ADD CONSTRAINT %I %s (%I)',
      item.child, item.conname, item.conname, item.definition, item.attname);
  END LOOP;

  GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO crm_tenant;
END $$;
--> statement-breakpoint
-- Lower case, without accents and apostrophes.
CREATE FUNCTION folded(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(words, NFD), '[\u0300-\u036f\u2019'']', '', 'g'));
--> statement-breakpoint
CREATE FUNCTION search_words(words text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(string_to_array(translate(folded(words), '.,-_+@()/\&"', '            '), ' '), '');
