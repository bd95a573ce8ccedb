-- The lists of invoices. Each index carries what its list sums, so a sum reads no table row.
CREATE INDEX invoices_newest ON invoices (
  company_id, coalesce(issue_date, (created_at AT TIME ZONE 'UTC')::date), created_at, id
) WHERE kind <> 'quotation' OR status = 'draft';
CREATE INDEX invoices_by_status ON invoices (company_id, status) INCLUDE (amount)
  WHERE kind <> 'quotation' OR status = 'draft';
CREATE INDEX invoices_open ON invoices (company_id, coalesce(due_date, '2199-12-31'), id)
  INCLUDE (due_date, balance) WHERE balance > 0;
CREATE INDEX invoices_owed_back ON invoices (company_id) INCLUDE (refund_due) WHERE refund_due > 0;
-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX invoices_search ON invoices USING gin (company_id, number gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

CREATE INDEX bookings_to_invoice ON bookings (company_id, start_date, id) INCLUDE (uninvoiced_amount)
  WHERE status = 'confirmed' AND uninvoiced_amount > 0;

-- Keyed requests whose mail is on its way. No transaction is open meanwhile, so no lock can say so.
CREATE TABLE mail_claims (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  scope text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, scope)
);
