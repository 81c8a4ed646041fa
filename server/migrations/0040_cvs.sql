CREATE TABLE cvs (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title           text NOT NULL,
    template_id     text NOT NULL CHECK (template_id IN ('classic', 'modern', 'compact')),
    language        text NOT NULL CHECK (language IN ('fr', 'en')),
    identity        jsonb NOT NULL,
    sections        jsonb NOT NULL,
    photo_id        uuid REFERENCES media ON DELETE SET NULL,
    version         integer NOT NULL CHECK (version >= 1),
    -- The edit session of the last save, which may save again without knowing the new version.
    edit_session_id uuid,
    updated_at      timestamptz NOT NULL
);
CREATE INDEX ON cvs (user_id);
CREATE INDEX ON cvs (photo_id) WHERE photo_id IS NOT NULL;
