-- A hash of each spreadsheet row that became a booking, so that importing the
-- file again adds nothing even after the booking was moved or cancelled.
CREATE TABLE imported_rows (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  row_hash text NOT NULL,
  PRIMARY KEY (company_id, row_hash)
);

CREATE INDEX invoices_export ON invoices (company_id, issue_date, number) WHERE number IS NOT NULL AND kind <> 'imported';
CREATE INDEX payments_export ON payments (company_id, date, id) WHERE NOT imported;

-- The token is kept readable, so that its owner can copy the address again.
CREATE TABLE feeds (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  yacht_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id, yacht_id),
  FOREIGN KEY (company_id, yacht_id) REFERENCES yachts ON DELETE CASCADE
);

-- However someone loses access, inviting them again must not revive their old addresses.
CREATE FUNCTION end_feeds_without_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feeds
  WHERE company_id = OLD.company_id
    AND user_id NOT IN (SELECT user_id FROM company_access WHERE company_id = OLD.company_id AND user_id IS NOT NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER feeds_end_with_membership AFTER DELETE OR UPDATE OF status ON members
  FOR EACH ROW EXECUTE FUNCTION end_feeds_without_access();
CREATE TRIGGER feeds_end_with_agent_link AFTER DELETE OR UPDATE OF status ON agent_links
  FOR EACH ROW EXECUTE FUNCTION end_feeds_without_access();
