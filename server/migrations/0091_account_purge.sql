CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
-- The purge deletes the notifications about a user's items.
CREATE INDEX ON notifications (target_id);
