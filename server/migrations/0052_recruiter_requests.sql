CREATE TABLE recruiter_requests (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    company_name     text NOT NULL,
    siret            text NOT NULL CHECK (siret ~ '^[0-9]{14}$'),
    state            text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected')),
    rejection_reason text NOT NULL,
    created_at       timestamptz NOT NULL
);
