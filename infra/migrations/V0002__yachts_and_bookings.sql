CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE yachts (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  type text NOT NULL,
  base text NOT NULL,
  berths integer NOT NULL,
  cabins integer NOT NULL,
  changeover_day integer NOT NULL,
  weekly_price numeric(14, 2) NOT NULL,
  seasons jsonb NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE bookings (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  reference text NOT NULL,
  version integer NOT NULL,
  status text NOT NULL,
  created_as text NOT NULL,
  requested_by_agent boolean NOT NULL,
  yacht_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  check_in_time text NOT NULL,
  check_out_time text NOT NULL,
  option_expires_at timestamptz,
  client_name text NOT NULL,
  client_email text NOT NULL,
  client_phone text NOT NULL,
  nationality text NOT NULL,
  guests integer NOT NULL,
  embark_port text NOT NULL,
  disembark_port text NOT NULL,
  skipper boolean NOT NULL,
  base_price numeric(14, 2) NOT NULL,
  discount_pct numeric(5, 2) NOT NULL,
  extras jsonb NOT NULL,
  tax_rate_pct numeric(5, 2) NOT NULL,
  security_deposit numeric(14, 2) NOT NULL,
  bill_to_name text NOT NULL,
  bill_to_address text NOT NULL,
  bill_to_tax_id text NOT NULL,
  agent_link_id uuid,
  commission_pct numeric(5, 2) NOT NULL,
  commission_base text NOT NULL,
  notes text NOT NULL,
  total numeric(14, 2) NOT NULL,
  commission numeric(14, 2) NOT NULL,
  invoiced_amount numeric(14, 2) NOT NULL,
  paid_amount numeric(14, 2) NOT NULL,
  unpaid_amount numeric(14, 2) NOT NULL,
  uninvoiced_amount numeric(14, 2) NOT NULL,
  refund_due numeric(14, 2) NOT NULL,
  balance_due numeric(14, 2) NOT NULL,
  next_due_date date,
  payment_status text NOT NULL,
  confirmed_on date,
  cancelled_on date,
  cancel_reason text NOT NULL,
  created_by text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Client and reference, folded by the rules package.
  search_text text NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, reference),
  FOREIGN KEY (company_id, yacht_id) REFERENCES yachts ON DELETE CASCADE,
  FOREIGN KEY (company_id, agent_link_id) REFERENCES agent_links ON DELETE CASCADE,
  CHECK (end_date > start_date),
  CONSTRAINT bookings_never_overlap EXCLUDE USING gist (
    yacht_id WITH =,
    daterange(start_date, end_date) WITH &&,
    company_id WITH =
  ) WHERE (status <> 'cancelled')
);

CREATE INDEX bookings_calendar ON bookings (company_id, end_date, start_date) WHERE status <> 'cancelled';
CREATE INDEX bookings_by_yacht ON bookings (company_id, yacht_id, end_date, start_date);
CREATE INDEX bookings_by_start ON bookings (company_id, start_date, id);
CREATE INDEX bookings_by_agent ON bookings (company_id, agent_link_id, start_date, id) WHERE agent_link_id IS NOT NULL;
CREATE INDEX bookings_open_options ON bookings (company_id, option_expires_at, id) WHERE status = 'option';
CREATE INDEX bookings_search ON bookings USING gin (company_id, search_text gin_trgm_ops);

CREATE TABLE booking_history (
  company_id uuid NOT NULL,
  booking_id uuid NOT NULL,
  position integer NOT NULL,
  id uuid NOT NULL,
  type text NOT NULL,
  at timestamptz NOT NULL,
  by text NOT NULL,
  "from" text,
  "to" text,
  invoice_id uuid,
  amount numeric(14, 2),
  note text NOT NULL,
  changes jsonb NOT NULL,
  PRIMARY KEY (company_id, booking_id, position),
  FOREIGN KEY (company_id, booking_id) REFERENCES bookings ON DELETE CASCADE
);
