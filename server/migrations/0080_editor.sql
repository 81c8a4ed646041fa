ALTER TABLE questions ADD COLUMN search_words tsvector GENERATED ALWAYS AS (
    search_vector(external_id || ' ' || stem || ' ' || options[1] || ' ' || options[2] || ' ' || options[3] || ' ' || options[4])
) STORED;
CREATE INDEX questions_by_search_words ON questions USING gin (search_words);

-- The start of the material is enough to find a group, and keeps imports fast.
ALTER TABLE question_groups ADD COLUMN search_words tsvector GENERATED ALWAYS AS (
    search_vector(left(transcript || ' ' || passage, 300))
) STORED;
CREATE INDEX question_groups_by_search_words ON question_groups USING gin (search_words);

-- The console lists a group once, as its first question.
CREATE INDEX questions_for_console ON questions (created_at, id)
    INCLUDE (exam, part, status, awaits_audio, group_id) WHERE position = 1;

-- The console's overview counts from this index alone. Its condition is content.IsListedSQL.
CREATE INDEX questions_for_overview ON questions (status, awaits_audio)
    WHERE group_id IS NOT NULL OR part NOT IN ('3', '4', '6', '7');
