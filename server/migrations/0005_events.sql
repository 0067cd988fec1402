CREATE TABLE events (
  tenant_id uuid NOT NULL REFERENCES tenants,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  location text,
  -- The event's id in the membership system.
  source_id text,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, source_id)
);

CREATE INDEX events_start_index ON events (tenant_id, starts_at);

CREATE TABLE ticket_types (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  name text NOT NULL,
  -- NULL when no imported file gave a price. Such a type is not offered to walk-ups.
  price_cents integer CHECK (price_cents >= 0),
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, event_id, id),
  FOREIGN KEY (tenant_id, event_id) REFERENCES events
);

CREATE TABLE registrations (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  contact_id uuid,
  name text NOT NULL,
  company text,
  email text,
  ticket_type_id uuid NOT NULL,
  qr_code text NOT NULL,
  -- True when an import generated qr_code because its file had none.
  is_code_generated boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'registered'
    CHECK (status IN ('registered', 'checked_in', 'cancelled', 'pending_payment')),
  -- Identifies one check-in, so that an undo cannot remove a colleague's check-in.
  check_in_id uuid,
  checked_in_at timestamptz(3),
  checked_in_by uuid,
  walk_up boolean NOT NULL DEFAULT false,
  -- Set by `tickets send` before it sends, so that no ticket is sent twice.
  ticket_sent_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, event_id, qr_code),
  FOREIGN KEY (tenant_id, event_id, ticket_type_id) REFERENCES ticket_types (tenant_id, event_id, id),
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts,
  FOREIGN KEY (tenant_id, checked_in_by) REFERENCES staff_users,
  CHECK (num_nonnulls(check_in_id, checked_in_at, checked_in_by) = CASE status WHEN 'checked_in' THEN 3 ELSE 0 END)
);

CREATE INDEX registrations_change_feed_index ON registrations (tenant_id, event_id, updated_at, id);

CREATE TABLE raffle_draws (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  registration_id uuid NOT NULL,
  drawn_at timestamptz(3) NOT NULL,
  drawn_by uuid NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, event_id) REFERENCES events,
  FOREIGN KEY (tenant_id, registration_id) REFERENCES registrations,
  FOREIGN KEY (tenant_id, drawn_by) REFERENCES staff_users
);

CREATE INDEX raffle_draws_event_index ON raffle_draws (tenant_id, event_id);
