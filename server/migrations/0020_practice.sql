CREATE TABLE attempts (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exam            text NOT NULL CHECK (exam IN ('TOEIC', 'CFA')),
    mode            text NOT NULL CHECK (mode IN ('practice', 'timed')),
    part            text NOT NULL DEFAULT '',
    is_mistakes_set boolean NOT NULL DEFAULT false,
    is_prefetched   boolean NOT NULL DEFAULT false,
    requested_count integer NOT NULL,
    state           text NOT NULL CHECK (state IN ('inProgress', 'submitted', 'expired')),
    started_at      timestamptz NOT NULL,
    ends_at         timestamptz,
    submitted_at    timestamptz,
    total           integer NOT NULL,
    answered_count  integer NOT NULL DEFAULT 0,
    score_correct   integer NOT NULL DEFAULT 0,
    listening_score integer,
    reading_score   integer,
    CHECK ((mode = 'timed') = (ends_at IS NOT NULL)),
    CHECK ((state = 'inProgress') = (submitted_at IS NULL))
);
CREATE INDEX attempts_by_user ON attempts (user_id, mode, started_at DESC, id DESC);
-- A user has at most one running exam, one open set and one prefetched set.
CREATE UNIQUE INDEX attempts_in_progress ON attempts (user_id, mode, is_prefetched) WHERE state = 'inProgress';
CREATE INDEX attempts_to_expire ON attempts (ends_at) WHERE state = 'inProgress' AND ends_at IS NOT NULL;
CREATE INDEX attempts_released_unused ON attempts (submitted_at) WHERE total = 0;

-- One row for each issued question. An item is the question's group, or else the question.
CREATE TABLE attempt_answers (
    attempt_id   uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
    question_id  uuid NOT NULL,
    revision     integer NOT NULL,
    position     integer NOT NULL,
    item_id      uuid NOT NULL,
    part         text NOT NULL,
    chosen_index integer CHECK (chosen_index BETWEEN 0 AND 3),
    correct      boolean NOT NULL DEFAULT false,
    is_flagged   boolean NOT NULL DEFAULT false,
    answered_at  timestamptz,
    PRIMARY KEY (attempt_id, question_id),
    FOREIGN KEY (question_id, revision) REFERENCES question_revisions
);

-- The tables below summarize attempt_answers, so that no read grows with the number of answers.
CREATE TABLE question_histories (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exam        text NOT NULL,
    question_id uuid NOT NULL,
    item_id     uuid NOT NULL,
    seen_at     timestamptz NOT NULL,
    is_missed   boolean NOT NULL,
    PRIMARY KEY (user_id, exam, question_id)
);
CREATE INDEX question_histories_missed ON question_histories (user_id, exam, seen_at) WHERE is_missed;

CREATE TABLE daily_accuracies (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exam           text NOT NULL,
    date           date NOT NULL,
    part           text NOT NULL,
    answered_count integer NOT NULL,
    correct_count  integer NOT NULL,
    PRIMARY KEY (user_id, exam, date, part)
);

CREATE TABLE daily_usages (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date               date NOT NULL,
    questions_answered integer NOT NULL,
    exams_started      integer NOT NULL,
    PRIMARY KEY (user_id, date)
);

CREATE TABLE score_targets (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exam    text NOT NULL CHECK (exam IN ('TOEIC', 'CFA')),
    score   integer NOT NULL,
    PRIMARY KEY (user_id, exam)
);
