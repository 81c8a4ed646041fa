CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL UNIQUE,
    display_name          text NOT NULL DEFAULT '',
    role                  text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'recruiter', 'editor')),
    study_level           text NOT NULL DEFAULT 'other'
        CHECK (study_level IN ('bachelor', 'prepClass', 'businessSchool', 'apprenticeship', 'other')),
    city                  text NOT NULL DEFAULT '',
    target_exam           text NOT NULL DEFAULT 'none' CHECK (target_exam IN ('TOEIC', 'CFA', 'none')),
    language              text NOT NULL DEFAULT 'fr' CHECK (language IN ('fr', 'en')),
    email_notifications   boolean NOT NULL DEFAULT true,
    terms_accepted_at     timestamptz,
    premium_until         timestamptz,
    streak_days           integer NOT NULL DEFAULT 0,
    last_active_date      date,
    created_at            timestamptz NOT NULL,
    suspended_at          timestamptz,
    deletion_requested_at timestamptz
);

CREATE TABLE active_days (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date    date NOT NULL,
    PRIMARY KEY (user_id, date)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    code_hash  bytea NOT NULL,
    language   text NOT NULL,
    client_ip  text NOT NULL,
    created_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX ON sign_in_codes (email, created_at);
CREATE INDEX ON sign_in_codes (client_ip, created_at);

CREATE TABLE code_failures (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email      text NOT NULL,
    client_ip  text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON code_failures (email, created_at);

CREATE TABLE passkeys (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id bytea NOT NULL UNIQUE,
    credential    jsonb NOT NULL,
    name          text NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
    id           uuid PRIMARY KEY,
    user_id      uuid REFERENCES users ON DELETE CASCADE,
    session_data jsonb NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key             text NOT NULL,
    request_hash    bytea NOT NULL,
    response_status integer NOT NULL DEFAULT 0,
    response_body   bytea,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys USING brin (created_at);
