CREATE TABLE subjects (
    id uuid PRIMARY KEY,
    external_id text NOT NULL UNIQUE,
    name text NOT NULL,
    icon text NOT NULL,
    sort_order integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);

-- A public deck has a subject and an external_id. A private deck has an owner and neither.
CREATE TABLE decks (
    id uuid PRIMARY KEY,
    external_id text UNIQUE,
    subject_id uuid REFERENCES subjects,
    owner_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    position integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((subject_id IS NULL) <> (owner_id IS NULL)),
    CHECK ((external_id IS NULL) <> (owner_id IS NULL))
);
CREATE INDEX decks_by_subject ON decks (subject_id, position);

CREATE TABLE notes (
    id uuid PRIMARY KEY,
    external_id text NOT NULL UNIQUE,
    subject_id uuid NOT NULL REFERENCES subjects,
    kind text NOT NULL CHECK (kind IN ('note', 'sheet')),
    title text NOT NULL,
    body_markdown text NOT NULL,
    position integer NOT NULL,
    sheet_id uuid REFERENCES notes ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    deck_id uuid REFERENCES decks ON DELETE SET NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notes_by_subject ON notes (subject_id, position);

CREATE TABLE question_groups (
    id uuid PRIMARY KEY,
    external_id text NOT NULL UNIQUE,
    exam text NOT NULL CHECK (exam IN ('TOEIC', 'CFA')),
    part text NOT NULL,
    template_id text NOT NULL DEFAULT '',
    collection text NOT NULL DEFAULT '',
    question_count integer NOT NULL CHECK (question_count > 0),
    text_count integer NOT NULL,
    passage text NOT NULL DEFAULT '',
    transcript text NOT NULL DEFAULT '',
    intro text NOT NULL DEFAULT '',
    image_url text NOT NULL DEFAULT '',
    audio_url text NOT NULL DEFAULT '',
    audio_duration_ms integer NOT NULL DEFAULT 0,
    has_recording boolean NOT NULL DEFAULT false,
    speech_script text NOT NULL DEFAULT '',
    clip_key text NOT NULL DEFAULT '',
    status text NOT NULL CHECK (status IN ('draft', 'published')),
    awaits_audio boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (status = 'draft' OR part NOT IN ('3', '4') OR audio_url <> '')
);
CREATE INDEX question_groups_for_selection ON question_groups (exam, part, template_id)
    INCLUDE (id, collection, question_count, text_count) WHERE status = 'published';
CREATE INDEX question_groups_without_audio ON question_groups (clip_key) WHERE audio_url = '' AND clip_key <> '';

-- A grouped question repeats its group's classification and status, and has no material of its own.
CREATE TABLE questions (
    id uuid PRIMARY KEY,
    external_id text NOT NULL UNIQUE,
    exam text NOT NULL CHECK (exam IN ('TOEIC', 'CFA')),
    part text NOT NULL,
    template_id text NOT NULL DEFAULT '',
    collection text NOT NULL DEFAULT '',
    group_id uuid REFERENCES question_groups,
    position integer NOT NULL DEFAULT 1,
    stem text NOT NULL,
    options text[] NOT NULL CHECK (cardinality(options) = 4),
    correct_index integer NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
    explanation text NOT NULL,
    difficulty integer NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    passage text NOT NULL DEFAULT '',
    transcript text NOT NULL DEFAULT '',
    intro text NOT NULL DEFAULT '',
    image_url text NOT NULL DEFAULT '',
    audio_url text NOT NULL DEFAULT '',
    audio_duration_ms integer NOT NULL DEFAULT 0,
    has_recording boolean NOT NULL DEFAULT false,
    speech_script text NOT NULL DEFAULT '',
    clip_key text NOT NULL DEFAULT '',
    status text NOT NULL CHECK (status IN ('draft', 'published')),
    awaits_audio boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (status = 'draft' OR part NOT IN ('1', '2') OR audio_url <> '')
);
CREATE INDEX questions_for_selection ON questions (exam, part, template_id)
    INCLUDE (id, collection, revision) WHERE status = 'published' AND group_id IS NULL;
CREATE INDEX questions_by_group ON questions (group_id, position) INCLUDE (id, revision) WHERE group_id IS NOT NULL;
CREATE INDEX questions_without_audio ON questions (clip_key) WHERE audio_url = '' AND clip_key <> '';

-- Everything that a student sees of one revision of a question. Rows are never updated.
CREATE TABLE question_revisions (
    question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
    revision integer NOT NULL,
    exam text NOT NULL,
    part text NOT NULL,
    group_id uuid,
    position integer NOT NULL,
    stem text NOT NULL,
    options text[] NOT NULL,
    correct_index integer NOT NULL,
    explanation text NOT NULL,
    difficulty integer NOT NULL,
    passage text NOT NULL,
    transcript text NOT NULL,
    image_url text NOT NULL,
    audio_url text NOT NULL,
    audio_duration_ms integer NOT NULL,
    PRIMARY KEY (question_id, revision)
);

-- The current state of each question, with the columns of question_revisions.
CREATE VIEW question_snapshots AS
SELECT q.id AS question_id, q.revision, q.exam, q.part, q.group_id, q.position,
       q.stem, q.options, q.correct_index, q.explanation, q.difficulty,
       COALESCE(g.passage, q.passage) AS passage,
       COALESCE(g.transcript, q.transcript) AS transcript,
       COALESCE(g.image_url, q.image_url) AS image_url,
       COALESCE(g.audio_url, q.audio_url) AS audio_url,
       COALESCE(g.audio_duration_ms, q.audio_duration_ms) AS audio_duration_ms
FROM questions q LEFT JOIN question_groups g ON g.id = q.group_id;

CREATE TABLE cards (
    id uuid PRIMARY KEY,
    external_id text UNIQUE,
    deck_id uuid NOT NULL REFERENCES decks ON DELETE CASCADE,
    source_question_id uuid REFERENCES questions ON DELETE SET NULL,
    front text NOT NULL,
    back text NOT NULL,
    position integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (source_question_id, deck_id)
);
CREATE INDEX cards_by_deck ON cards (deck_id, position);

-- Synthesized speech, keyed by the hash of its script.
CREATE TABLE audio_clips (
    key text PRIMARY KEY,
    url text NOT NULL,
    duration_ms integer NOT NULL
);

-- The digest of each built-in item at its last import.
CREATE TABLE built_in_items (
    kind text NOT NULL,
    external_id text NOT NULL,
    digest text NOT NULL,
    PRIMARY KEY (kind, external_id)
);
