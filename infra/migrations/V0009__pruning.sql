-- Keys are many, and each holds a whole reply, so pruning must not read them all.
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
