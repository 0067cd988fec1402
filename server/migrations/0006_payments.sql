-- One card payment, from the creation of its PaymentIntent to its capture or cancellation.
CREATE TABLE payments (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'capturing', 'canceling', 'succeeded', 'failed')),
  amount_cents integer NOT NULL CHECK (amount_cents >= 50),
  description text NOT NULL,
  method text NOT NULL CHECK (method IN ('tap', 'reader')),
  contact_id uuid,
  invoice_id uuid,
  registration_id uuid,
  -- Copied from the tenant, so that the payment can finish after the tenant's settings change.
  processor_account_id text NOT NULL,
  -- The Idempotency-Key of the Stripe request that creates the PaymentIntent.
  intent_idempotency_key uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The PaymentIntent's id. NULL until Stripe has responded to that request.
  processor_payment_id text UNIQUE,
  failure_code text,
  -- The amount that was still payable when the payable check failed the payment.
  payable_cents integer,
  created_by uuid NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts,
  FOREIGN KEY (tenant_id, invoice_id) REFERENCES invoices,
  FOREIGN KEY (tenant_id, registration_id) REFERENCES registrations,
  FOREIGN KEY (tenant_id, created_by) REFERENCES staff_users,
  CONSTRAINT payments_single_link_check CHECK (num_nonnulls(invoice_id, registration_id) <= 1),
  CONSTRAINT payments_sale_amount_check
    CHECK (num_nonnulls(invoice_id, registration_id) = 1 OR amount_cents <= 1000000),
  CONSTRAINT payments_failure_code_check
    CHECK ((failure_code IS NOT NULL) = (status IN ('canceling', 'failed'))),
  CONSTRAINT payments_intent_check
    CHECK (processor_payment_id IS NOT NULL OR status NOT IN ('capturing', 'succeeded'))
);

CREATE INDEX payments_unfinished_index ON payments (updated_at)
  WHERE status IN ('open', 'capturing', 'canceling');
CREATE INDEX payments_capturing_invoice_index ON payments (tenant_id, invoice_id)
  WHERE status = 'capturing';
CREATE UNIQUE INDEX payments_capturing_registration_key ON payments (tenant_id, registration_id)
  WHERE status = 'capturing';

-- Money received. A card transaction has the id of its payment, so the primary key records it once.
CREATE TABLE transactions (
  tenant_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  contact_id uuid,
  invoice_id uuid,
  registration_id uuid,
  amount_cents integer NOT NULL CHECK (amount_cents >= 1),
  refunded_cents integer NOT NULL DEFAULT 0,
  net_cents integer NOT NULL GENERATED ALWAYS AS (amount_cents - refunded_cents) STORED,
  -- The part of net_cents that exceeds what the linked invoice or registration could accept.
  unapplied_cents integer NOT NULL DEFAULT 0,
  status text NOT NULL GENERATED ALWAYS AS
    (CASE WHEN refunded_cents = amount_cents THEN 'refunded' ELSE 'succeeded' END) STORED,
  description text NOT NULL,
  method text NOT NULL CHECK (method IN ('tap', 'reader', 'cash', 'check')),
  check_number text,
  processor_payment_id text UNIQUE,
  card_brand text,
  last4 text,
  -- EMV fields that card networks require on the receipt of a chip payment.
  application_preferred_name text,
  dedicated_file_name text,
  receipt_email text,
  -- Set by the import whose paid amount first includes this transaction.
  posted_at timestamptz(3),
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Advances with each refund and receipt.
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (tenant_id, id),
  FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts,
  FOREIGN KEY (tenant_id, invoice_id) REFERENCES invoices,
  FOREIGN KEY (tenant_id, registration_id) REFERENCES registrations,
  FOREIGN KEY (tenant_id, created_by) REFERENCES staff_users,
  CONSTRAINT transactions_single_link_check CHECK (num_nonnulls(invoice_id, registration_id) <= 1),
  CONSTRAINT transactions_sale_amount_check
    CHECK (num_nonnulls(invoice_id, registration_id) = 1 OR amount_cents BETWEEN 50 AND 1000000),
  CONSTRAINT transactions_refund_check CHECK (refunded_cents BETWEEN 0 AND amount_cents),
  CONSTRAINT transactions_unapplied_check CHECK (unapplied_cents BETWEEN 0 AND net_cents),
  CONSTRAINT transactions_card_check
    CHECK ((processor_payment_id IS NOT NULL) = (method IN ('tap', 'reader'))),
  CONSTRAINT transactions_check_number_check CHECK (check_number IS NULL OR method = 'check')
);

CREATE INDEX transactions_time_index ON transactions (tenant_id, created_at);
CREATE INDEX transactions_contact_index ON transactions (tenant_id, contact_id, created_at);
CREATE INDEX transactions_invoice_index ON transactions (tenant_id, invoice_id);
