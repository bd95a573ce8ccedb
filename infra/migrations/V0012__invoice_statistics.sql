-- Nearly all void rows are lapsed quotations, which are not listed. Judging kind and status apart,
-- the planner expects many void invoices, and reads the whole list to find none.
CREATE STATISTICS invoices_kind_and_status (mcv) ON kind, status FROM invoices;
