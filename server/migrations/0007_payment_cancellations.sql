-- The ids that a phone has asked to cancel. The request that creates a payment can arrive after its
-- cancellation, when staff have already taken the money again under another id.
CREATE TABLE payment_cancellations (
  tenant_id uuid NOT NULL REFERENCES tenants,
  payment_id uuid NOT NULL,
  PRIMARY KEY (tenant_id, payment_id)
);
