CREATE TABLE applications (
    id           uuid PRIMARY KEY,
    offer_id     uuid NOT NULL REFERENCES offers ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- No foreign key: the application and its frozen PDF outlive the CV.
    cv_id        uuid NOT NULL,
    pdf_media_id uuid NOT NULL,
    message      text NOT NULL,
    status       text NOT NULL CHECK (status IN ('sent', 'viewed', 'shortlisted', 'rejected', 'withdrawn')),
    created_at   timestamptz NOT NULL,
    viewed_at    timestamptz,
    updated_at   timestamptz NOT NULL,
    UNIQUE (user_id, offer_id)
);
CREATE INDEX ON applications (user_id, created_at, id);
CREATE INDEX ON applications (offer_id, created_at, id);
CREATE INDEX ON applications (updated_at);

-- A trigger also covers the cascade from a deleted offer.
CREATE FUNCTION delete_application_pdf() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM media WHERE id = OLD.pdf_media_id;
    RETURN NULL;
END $$;

CREATE TRIGGER delete_application_pdf AFTER DELETE ON applications FOR EACH ROW EXECUTE FUNCTION delete_application_pdf();
