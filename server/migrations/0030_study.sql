ALTER TABLE notes ADD COLUMN search_words tsvector
    GENERATED ALWAYS AS (search_vector(title || ' ' || body_markdown)) STORED;
CREATE INDEX notes_by_search_words ON notes USING gin (search_words);

CREATE TABLE note_bookmarks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, note_id)
);
CREATE INDEX note_bookmarks_by_note ON note_bookmarks (note_id);

CREATE TABLE reading_positions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    progress double precision NOT NULL CHECK (progress BETWEEN 0 AND 1),
    read_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, note_id)
);
CREATE INDEX reading_positions_by_note ON reading_positions (note_id);

-- The event log. The client chooses id, so it is unique per user only.
CREATE TABLE card_reviews (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    card_id uuid NOT NULL REFERENCES cards ON DELETE CASCADE,
    rating text NOT NULL CHECK (rating IN ('again', 'hard', 'good', 'easy')),
    reviewed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX card_reviews_by_card ON card_reviews (card_id, user_id);

-- The result of replaying card_reviews. A card without reviews has no row.
CREATE TABLE card_schedules (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    card_id uuid NOT NULL REFERENCES cards ON DELETE CASCADE,
    ease_percent integer NOT NULL CHECK (ease_percent >= 130),
    interval_days integer NOT NULL CHECK (interval_days BETWEEN 0 AND 36500),
    lapses integer NOT NULL,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, card_id)
);
CREATE INDEX card_schedules_by_card ON card_schedules (card_id);
