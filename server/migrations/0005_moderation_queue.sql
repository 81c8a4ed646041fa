-- One row for each item that waits for an editor.
CREATE TABLE moderation_entries (
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    cause       text NOT NULL CHECK (cause IN ('pending', 'reported', 'hidden', 'blockedTerm')),
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (target_type, target_id)
);
CREATE INDEX ON moderation_entries (created_at, target_id);
