CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
