CREATE TABLE media (
    id           uuid PRIMARY KEY,
    -- NULL for files that belong to Jalon's own content.
    owner_id     uuid REFERENCES users ON DELETE CASCADE,
    visibility   text NOT NULL CHECK (visibility IN ('public', 'private')),
    content_type text NOT NULL,
    byte_size    bigint NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id, created_at) WHERE owner_id IS NOT NULL;

-- Media whose objects a job still has to remove from the store. The trigger also covers cascades.
CREATE TABLE deleted_media (id uuid PRIMARY KEY);

CREATE FUNCTION record_deleted_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_media VALUES (OLD.id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER record_deleted_media AFTER DELETE ON media FOR EACH ROW EXECUTE FUNCTION record_deleted_media();
