CREATE TABLE tenants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE,
  name text NOT NULL,
  time_zone text NOT NULL,
  token_url text NOT NULL,
  client_id text,
  encrypted_client_secret text,
  scope text,
  payments_enabled boolean NOT NULL DEFAULT false,
  processor_account_id text,
  terminal_location_id text,
  CHECK (NOT payments_enabled OR (processor_account_id IS NOT NULL AND terminal_location_id IS NOT NULL))
);

-- Every tenant write locks and advances this row first, which orders the tenant's commits.
CREATE TABLE tenant_clocks (
  tenant_id uuid PRIMARY KEY REFERENCES tenants,
  write_time timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE staff_users (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL,
  display_name text NOT NULL,
  email text NOT NULL,
  disabled_at timestamptz(3),
  PRIMARY KEY (tenant_id, id)
);

CREATE UNIQUE INDEX staff_users_auth_subject_key ON staff_users (lower(auth_subject), tenant_id);
