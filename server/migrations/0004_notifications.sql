CREATE TABLE notifications (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind                text NOT NULL,
    target_type         text NOT NULL,
    target_id           uuid NOT NULL,
    title               text NOT NULL,
    outcome             text NOT NULL,
    reason              text NOT NULL,
    created_at          timestamptz NOT NULL,
    read_at             timestamptz,
    -- The time of the next attempt to send its e-mail. NULL once sent, and for a kind without e-mail.
    email_due_at        timestamptz,
    email_failure_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (email_due_at, id) WHERE email_due_at IS NOT NULL;
CREATE INDEX ON notifications USING brin (created_at);
