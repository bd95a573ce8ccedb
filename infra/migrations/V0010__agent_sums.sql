-- Agents' confirmed and cancelled bookings, added up by year, so that a figure for all time
-- need not read every booking. The columns are named as in bookings, and one query reads either.
CREATE TABLE agent_year_sums (
  company_id uuid NOT NULL,
  agent_link_id uuid NOT NULL,
  status text NOT NULL,
  created_as text NOT NULL,
  -- Each the first day of its year.
  confirmed_on date,
  cancelled_on date,
  bookings integer NOT NULL,
  total numeric NOT NULL,
  commission numeric NOT NULL,
  CONSTRAINT agent_year_sums_key
    UNIQUE NULLS NOT DISTINCT (company_id, agent_link_id, status, created_as, confirmed_on, cancelled_on),
  FOREIGN KEY (company_id, agent_link_id) REFERENCES agent_links ON DELETE CASCADE
) WITH (fillfactor = 70);

INSERT INTO agent_year_sums
  SELECT company_id, agent_link_id, status, created_as,
    date_trunc('year', confirmed_on::timestamp), date_trunc('year', cancelled_on::timestamp),
    count(*), sum(total), sum(commission)
  FROM bookings WHERE agent_link_id IS NOT NULL AND coalesce(confirmed_on, cancelled_on) IS NOT NULL
  GROUP BY 1, 2, 3, 4, 5, 6;

-- A sign of -1 takes the booking out again.
CREATE FUNCTION add_to_agent_sums(booking bookings, sign integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF booking.agent_link_id IS NULL OR coalesce(booking.confirmed_on, booking.cancelled_on) IS NULL THEN
    RETURN;
  END IF;
  INSERT INTO agent_year_sums AS sums VALUES (
    booking.company_id, booking.agent_link_id, booking.status, booking.created_as,
    date_trunc('year', booking.confirmed_on::timestamp), date_trunc('year', booking.cancelled_on::timestamp),
    sign, sign * booking.total, sign * booking.commission
  )
  ON CONFLICT ON CONSTRAINT agent_year_sums_key DO UPDATE SET
    bookings = sums.bookings + EXCLUDED.bookings,
    total = sums.total + EXCLUDED.total,
    commission = sums.commission + EXCLUDED.commission;
END $$;

CREATE FUNCTION keep_agent_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_agent_sums(OLD, -1), add_to_agent_sums(NEW, 1);
  RETURN NULL;
END $$;

-- Both wait for the commit. A write holds its company's counters by then, so the sums add no lock to wait for.
-- Bookings are deleted only with their company, which takes the sums with it.
CREATE CONSTRAINT TRIGGER agent_sums_follow_insert AFTER INSERT ON bookings
  INITIALLY DEFERRED FOR EACH ROW
  WHEN (NEW.agent_link_id IS NOT NULL)
  EXECUTE FUNCTION keep_agent_sums();

CREATE CONSTRAINT TRIGGER agent_sums_follow_update AFTER UPDATE ON bookings
  INITIALLY DEFERRED FOR EACH ROW
  WHEN (
    coalesce(OLD.agent_link_id, NEW.agent_link_id) IS NOT NULL
    AND (OLD.agent_link_id, OLD.status, OLD.confirmed_on, OLD.cancelled_on, OLD.total, OLD.commission)
      IS DISTINCT FROM (NEW.agent_link_id, NEW.status, NEW.confirmed_on, NEW.cancelled_on, NEW.total, NEW.commission)
  )
  EXECUTE FUNCTION keep_agent_sums();

-- Direct sales are added up when asked for, since a row of sums would slow every booking.
-- They move to an index of their own, under half the size. A booking is still in one of the two at most.
DROP INDEX bookings_by_confirmation;
CREATE INDEX bookings_by_confirmation ON bookings (company_id, agent_link_id, confirmed_on, id)
  INCLUDE (status, created_as, total, commission)
  WHERE confirmed_on IS NOT NULL AND agent_link_id IS NOT NULL;
CREATE INDEX bookings_sold_direct ON bookings (company_id, confirmed_on)
  INCLUDE (total)
  WHERE status = 'confirmed' AND agent_link_id IS NULL;

-- Commission that is kept out of payments makes a payout for each booking.
DROP INDEX payouts_by_agent;
CREATE INDEX payouts_by_agent ON payouts (company_id, agent_link_id, date, id) INCLUDE (amount);
