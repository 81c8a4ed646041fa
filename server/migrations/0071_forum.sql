CREATE TABLE threads (
    id               uuid PRIMARY KEY,
    subject_id       uuid NOT NULL REFERENCES subjects,
    author_id        uuid REFERENCES users ON DELETE SET NULL,
    title            text NOT NULL,
    title_vector     tsvector NOT NULL GENERATED ALWAYS AS (search_vector(title)) STORED,
    body             text NOT NULL,
    upvotes          integer NOT NULL DEFAULT 0 CHECK (upvotes >= 0),
    reply_count      integer NOT NULL DEFAULT 0,
    report_count     integer NOT NULL DEFAULT 0,
    state            text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden', 'removed')),
    accepted_post_id uuid,
    created_at       timestamptz NOT NULL,
    edited_at        timestamptz
);
CREATE INDEX ON threads (created_at, id) WHERE state = 'visible';
CREATE INDEX ON threads (upvotes, id) WHERE state = 'visible';
CREATE INDEX ON threads (subject_id, created_at, id);
CREATE INDEX ON threads (subject_id, upvotes, id) WHERE state = 'visible';
-- Without a pending list, a search costs the same just after a burst of inserts.
CREATE INDEX ON threads USING gin (title_vector) WITH (fastupdate = off);
CREATE INDEX ON threads (author_id);
CREATE INDEX ON threads (accepted_post_id) WHERE accepted_post_id IS NOT NULL;

CREATE TABLE thread_images (
    thread_id  uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    media_id   uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    sort_order integer NOT NULL,
    PRIMARY KEY (thread_id, media_id)
);
CREATE INDEX ON thread_images (media_id);

CREATE TABLE posts (
    id           uuid PRIMARY KEY,
    thread_id    uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author_id    uuid REFERENCES users ON DELETE SET NULL,
    body         text NOT NULL,
    upvotes      integer NOT NULL DEFAULT 0 CHECK (upvotes >= 0),
    report_count integer NOT NULL DEFAULT 0,
    state        text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden', 'removed')),
    -- Whether the thread's author was told of it. A reply held by a blocked term is announced once restored.
    is_announced boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    edited_at    timestamptz
);
CREATE INDEX ON posts (thread_id, created_at, id);
CREATE INDEX ON posts (author_id);

ALTER TABLE threads ADD FOREIGN KEY (accepted_post_id) REFERENCES posts ON DELETE SET NULL;

CREATE TABLE thread_votes (
    target_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON thread_votes (user_id);

CREATE TABLE post_votes (
    target_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON post_votes (user_id);
