-- Each user's count of one kind of write on the last Paris day that had one.
-- It is not derived from the written rows, so deleting them frees no quota.
CREATE TABLE daily_write_counts (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind        text NOT NULL,
    date        date NOT NULL,
    write_count integer NOT NULL,
    PRIMARY KEY (user_id, kind)
);
