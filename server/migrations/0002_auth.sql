CREATE TABLE refresh_tokens (
  token_hash bytea NOT NULL,
  tenant_id uuid NOT NULL,
  staff_user_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (token_hash, tenant_id),
  FOREIGN KEY (tenant_id, staff_user_id) REFERENCES staff_users
);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL,
  tenant_id uuid NOT NULL,
  staff_user_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (refresh_token_hash, tenant_id) REFERENCES refresh_tokens ON DELETE CASCADE,
  FOREIGN KEY (tenant_id, staff_user_id) REFERENCES staff_users
);

CREATE INDEX access_tokens_refresh_token_index ON access_tokens (refresh_token_hash);

-- The columns and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  -- Milliseconds since the Unix epoch.
  expire bigint
);

CREATE TABLE idempotency_keys (
  tenant_id uuid NOT NULL,
  staff_user_id uuid NOT NULL,
  key text NOT NULL,
  operation_id text NOT NULL,
  response json NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, staff_user_id, key),
  FOREIGN KEY (tenant_id, staff_user_id) REFERENCES staff_users
);

CREATE INDEX idempotency_keys_expiry_index ON idempotency_keys (expires_at);
