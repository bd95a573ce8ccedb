CREATE TABLE invoices (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  booking_id uuid NOT NULL,
  position integer NOT NULL,
  kind text NOT NULL,
  status text NOT NULL,
  number text,
  issue_date date,
  due_date date,
  lines jsonb NOT NULL,
  amount numeric(14, 2) NOT NULL,
  tax_amount numeric(14, 2) NOT NULL,
  paid_amount numeric(14, 2) NOT NULL,
  credited_amount numeric(14, 2) NOT NULL,
  balance numeric(14, 2) NOT NULL,
  refund_due numeric(14, 2) NOT NULL,
  credits_invoice_id uuid,
  reason text NOT NULL,
  voided_by text,
  snapshot jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, booking_id, position),
  FOREIGN KEY (company_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);

-- Imported records keep their old numbers, outside the series.
CREATE UNIQUE INDEX invoice_numbers_never_repeat ON invoices (company_id, number) WHERE kind <> 'imported';

CREATE TABLE payments (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  booking_id uuid NOT NULL,
  position integer NOT NULL,
  invoice_id uuid NOT NULL,
  kind text NOT NULL,
  amount numeric(14, 2) NOT NULL,
  commission_kept numeric(14, 2) NOT NULL,
  date date NOT NULL,
  method text NOT NULL,
  reference text NOT NULL,
  reverses_id uuid,
  reversed boolean NOT NULL,
  reason text NOT NULL,
  imported boolean NOT NULL,
  recorded_by text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, booking_id, position),
  FOREIGN KEY (company_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);
CREATE INDEX payments_by_invoice ON payments (company_id, invoice_id);

CREATE TABLE payouts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  agent_link_id uuid NOT NULL,
  amount numeric(14, 2) NOT NULL,
  date date NOT NULL,
  reference text NOT NULL,
  booking_id uuid,
  payment_id uuid,
  reverses_id uuid,
  reversed boolean NOT NULL,
  reason text NOT NULL,
  recorded_by text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, agent_link_id) REFERENCES agent_links ON DELETE CASCADE,
  FOREIGN KEY (company_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
CREATE INDEX payouts_by_agent ON payouts (company_id, agent_link_id, date);
CREATE INDEX payouts_by_booking ON payouts (company_id, booking_id) WHERE booking_id IS NOT NULL;
