-- Photos that a CV stopped using. A job deletes them later, unless a CV uses them by then.
CREATE TABLE released_cv_photos (
    media_id    uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    released_at timestamptz NOT NULL
);
