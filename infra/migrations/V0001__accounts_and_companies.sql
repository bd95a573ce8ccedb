-- Every company-owned table leads its keys with company_id, and refers to others
-- through it, so no row can point into another company.

CREATE TABLE secrets (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  -- Null once used.
  code_hash text,
  expires_at timestamptz NOT NULL,
  tries integer NOT NULL
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_by_user ON refresh_tokens (user_id);

-- Counts of limited actions, here so that they hold across servers.
CREATE TABLE quotas (
  key text PRIMARY KEY,
  used integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  email text NOT NULL,
  currency text NOT NULL,
  tax_rate_pct numeric(5, 2) NOT NULL,
  time_zone text NOT NULL,
  invoice_prefix text NOT NULL,
  restart_numbers_yearly boolean NOT NULL,
  pro_forma boolean NOT NULL,
  address text NOT NULL,
  tax_id text NOT NULL,
  iban text NOT NULL,
  bic text NOT NULL,
  invoice_footer text NOT NULL,
  check_in_time text NOT NULL,
  check_out_time text NOT NULL,
  extras jsonb NOT NULL,
  created_at timestamptz NOT NULL
);

-- Apart from companies because every write updates it, and nothing refers to it.
-- A sequence would skip values, so it cannot number invoices.
CREATE TABLE company_counters (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  next_booking_seq integer NOT NULL DEFAULT 1,
  next_invoice_seq integer NOT NULL DEFAULT 1,
  last_invoice_year integer,
  -- Rises by one with each committed change. Caches and live channels rely on it.
  revision bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 20);

CREATE TABLE members (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL,
  status text NOT NULL,
  invited_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, email)
);
CREATE INDEX members_by_user ON members (user_id);
CREATE INDEX members_invited ON members (email) WHERE status = 'invited';

CREATE TABLE agent_links (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  agent_user_id uuid REFERENCES users ON DELETE SET NULL,
  email text NOT NULL,
  name text NOT NULL,
  default_commission_pct numeric(5, 2) NOT NULL,
  commission_base text NOT NULL,
  max_open_options integer NOT NULL,
  status text NOT NULL,
  invited_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, email)
);
CREATE INDEX agent_links_by_user ON agent_links (agent_user_id);
CREATE INDEX agent_links_invited ON agent_links (email) WHERE status = 'invited';

-- Who may act in which company, and as what. Membership outranks an agent's link.
CREATE VIEW company_access AS
  SELECT user_id, company_id, role, NULL::uuid AS agent_link_id
  FROM members
  WHERE status = 'active'
  UNION ALL
  SELECT agent_user_id, company_id, 'agent', id
  FROM agent_links link
  WHERE status = 'active'
    AND NOT EXISTS (
      SELECT FROM members
      WHERE company_id = link.company_id AND user_id = link.agent_user_id AND status = 'active'
    );

-- The first reply to each keyed request. Rows are pruned by age.
CREATE TABLE idempotency_keys (
  company_id uuid NOT NULL,
  -- A hash of user, route and key.
  scope text NOT NULL,
  fingerprint text NOT NULL,
  reply text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, scope)
);
