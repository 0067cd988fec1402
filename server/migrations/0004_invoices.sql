CREATE TABLE invoices (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  contact_id uuid NOT NULL,
  number text NOT NULL,
  total_cents integer NOT NULL CHECK (total_cents >= 0),
  -- imported_paid_cents plus the unposted transactions less their refunds, up to total_cents.
  paid_cents integer NOT NULL DEFAULT 0,
  -- The paid amount in the latest imported file.
  imported_paid_cents integer NOT NULL DEFAULT 0 CHECK (imported_paid_cents >= 0),
  -- The rise in imported_paid_cents that does not yet cover the oldest unposted transaction.
  unmatched_paid_cents integer NOT NULL DEFAULT 0,
  -- Set while the invoice counts as paid because a complete imported file omits it.
  closed_at timestamptz(3),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'void')),
  due_date date,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE (tenant_id, number),
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts,
  CHECK (paid_cents BETWEEN 0 AND total_cents)
);

CREATE INDEX invoices_contact_index ON invoices (tenant_id, contact_id);
