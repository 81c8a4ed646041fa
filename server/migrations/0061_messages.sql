CREATE TABLE messages (
    id         uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES housing_listings ON DELETE CASCADE,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body       text NOT NULL,
    -- Set by an editor's decision, which also empties body.
    is_removed boolean NOT NULL DEFAULT false,
    -- Strictly increasing within a conversation.
    created_at timestamptz NOT NULL,
    read_at    timestamptz,
    CHECK (from_id <> to_id)
);
CREATE INDEX ON messages (listing_id, least(from_id, to_id), greatest(from_id, to_id), created_at, id);
CREATE INDEX ON messages (to_id, listing_id, from_id) WHERE read_at IS NULL;
CREATE INDEX ON messages (from_id);
CREATE INDEX ON messages (to_id);

-- A conversation has two rows, one in the inbox of each user.
CREATE TABLE inbox_entries (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id      uuid NOT NULL REFERENCES housing_listings ON DELETE CASCADE,
    participant_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_message_id uuid NOT NULL,
    last_message_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, listing_id, participant_id)
);
CREATE INDEX ON inbox_entries (user_id, last_message_at, last_message_id);
CREATE INDEX ON inbox_entries (listing_id);
CREATE INDEX ON inbox_entries (participant_id);
