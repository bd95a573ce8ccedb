-- A reply is stored with every booking and hardly ever read, so compressing it costs more than it saves.
ALTER TABLE idempotency_keys SET (toast_tuple_target = 8160);
