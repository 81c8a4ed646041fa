-- A row outlives its account, so that a refunded receipt stays refunded for the next account.
CREATE TABLE subscriptions (
    store             text NOT NULL CHECK (store IN ('apple', 'google')),
    -- Apple's originalTransactionId or Google's purchase token.
    external_id       text NOT NULL,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    environment       text NOT NULL DEFAULT '',
    period_started_at timestamptz NOT NULL,
    signed_at         timestamptz NOT NULL,
    -- NULL when the store grants nothing: refunded, pending, paused or on hold.
    expires_at        timestamptz,
    grace_expires_at  timestamptz,
    is_replaced       boolean NOT NULL DEFAULT false,
    next_check_at     timestamptz,
    PRIMARY KEY (store, external_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE apple_notifications (
    id         text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
