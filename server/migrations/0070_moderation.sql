-- A decision sets resolved_at and keeps the row, so that the same reporter cannot count again.
CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    target_type text NOT NULL,
    target_id   uuid NOT NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL,
    comment     text NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    UNIQUE (target_id, target_type, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE audit_entries (
    id          uuid PRIMARY KEY,
    editor_id   uuid REFERENCES users ON DELETE SET NULL,
    action      text NOT NULL,
    -- NULL for an action on a user or on the blocked terms.
    target_type text,
    target_id   uuid NOT NULL,
    author_id   uuid REFERENCES users ON DELETE SET NULL,
    title       text NOT NULL,
    reason      text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (created_at, id);
CREATE INDEX ON audit_entries (editor_id);
CREATE INDEX ON audit_entries (author_id);

-- The title is the author's own text, so it is erased when their account is purged.
CREATE FUNCTION erase_audit_title() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.title = '';
    RETURN NEW;
END $$;

CREATE TRIGGER erase_audit_title BEFORE UPDATE OF author_id ON audit_entries
FOR EACH ROW WHEN (NEW.author_id IS NULL) EXECUTE FUNCTION erase_audit_title();

CREATE INDEX ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

CREATE TABLE blocked_terms (
    id              uuid PRIMARY KEY,
    term            text NOT NULL,
    normalized_term text NOT NULL GENERATED ALWAYS AS (search_normalize(term)) STORED UNIQUE CHECK (normalized_term <> '')
);

INSERT INTO blocked_terms (id, term)
SELECT gen_random_uuid(), unnest(ARRAY[
    'connard', 'connards', 'connasse', 'enculé', 'enculés', 'salope', 'salopes', 'pute', 'putes', 'fdp',
    'nique ta mère', 'ta gueule', 'va crever', 'suicide-toi', 'pédé', 'pédés', 'bougnoule', 'youpin', 'négro',
    'vends les sujets', 'vends corrigés', 'faux diplôme', 'faux certificat', 'mandat cash', 'coupon PCS',
    'fuck', 'fucking', 'motherfucker', 'asshole', 'bitch', 'cunt', 'whore', 'slut', 'faggot', 'nigger',
    'kill yourself', 'leaked exam', 'exam answers for sale', 'fake diploma', 'fake certificate'
]);
