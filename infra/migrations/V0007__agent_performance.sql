-- Both indexes hold all that the figures need, so the sums never read the wide rows.
-- Payments change none of these columns, and so add no entries.

-- With a null link, these are the direct sales that agents are ranked beside.
CREATE INDEX bookings_by_confirmation ON bookings (company_id, agent_link_id, confirmed_on, id)
  INCLUDE (status, created_as, total, commission)
  WHERE confirmed_on IS NOT NULL;

CREATE INDEX bookings_by_cancellation ON bookings (company_id, agent_link_id, cancelled_on, id)
  INCLUDE (confirmed_on, created_as, total)
  WHERE cancelled_on IS NOT NULL AND agent_link_id IS NOT NULL;
