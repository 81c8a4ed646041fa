-- A row for each column that refers to a user. :user is the account to purge, :other one that stays.
-- Text that must disappear contains "Marker". id(name) derives a stable UUID.
CREATE FUNCTION id(name text) RETURNS uuid LANGUAGE sql RETURN md5(name)::uuid;

UPDATE users SET display_name = 'Zoé Marker', city = 'Markerville' WHERE id = :user;
INSERT INTO active_days VALUES (:user, '2027-01-01');
INSERT INTO passkeys (id, user_id, credential_id, credential, name, created_at) VALUES (id('passkey'), :user, 'a', '{}', 'Marker', now());
INSERT INTO passkey_challenges VALUES (id('challenge'), :user, '{}', now());
INSERT INTO sign_in_codes (id, email, code_hash, language, client_ip, created_at) SELECT id('code'), email, 'a', 'fr', 'Marker', now() FROM users WHERE id = :user;
INSERT INTO code_failures (email, client_ip, created_at) SELECT email, 'Marker', now() FROM users WHERE id = :user;
INSERT INTO subscriptions (store, external_id, user_id, period_started_at, signed_at) VALUES ('google', 'secret-token', :user, now(), now());

INSERT INTO subjects (id, external_id, name, icon, sort_order) VALUES (id('subject'), 'subject', 'Law', 'scale', 1);
INSERT INTO notes (id, external_id, subject_id, kind, title, body_markdown, position, author_id) VALUES (id('note'), 'note', id('subject'), 'note', 'Contracts', 'Text', 1, :user);
INSERT INTO note_bookmarks VALUES (:user, id('note'), now());
INSERT INTO reading_positions VALUES (:user, id('note'), 0.5, now());
INSERT INTO decks (id, owner_id, title, position) VALUES (id('deck'), :user, 'Marker', 1);
INSERT INTO cards (id, deck_id, front, back, position) VALUES (id('card'), id('deck'), 'Marker', 'Marker', 1);
INSERT INTO card_reviews VALUES (:user, id('review'), id('card'), 'good', now());
INSERT INTO card_schedules VALUES (:user, id('card'), 250, 2, 0, now());

INSERT INTO questions (id, external_id, exam, part, stem, options, correct_index, explanation, difficulty, status)
VALUES (id('question'), 'question', 'TOEIC', '5', 'Stem', '{a,b,c,d}', 0, 'Because', 1, 'published');
INSERT INTO question_revisions SELECT * FROM question_snapshots;
INSERT INTO attempts (id, user_id, exam, mode, requested_count, state, started_at, total) VALUES (id('attempt'), :user, 'TOEIC', 'practice', 1, 'inProgress', now(), 1);
INSERT INTO attempt_answers (attempt_id, question_id, revision, position, item_id, part) VALUES (id('attempt'), id('question'), 1, 1, id('question'), '5');
INSERT INTO question_histories VALUES (:user, 'TOEIC', id('question'), id('question'), now(), true);
INSERT INTO daily_accuracies VALUES (:user, 'TOEIC', '2027-01-01', '5', 1, 1);
INSERT INTO daily_usages VALUES (:user, '2027-01-01', 1, 0);
INSERT INTO score_targets VALUES (:user, 'TOEIC', 900);

INSERT INTO cvs (id, user_id, title, template_id, language, identity, sections, version, updated_at) VALUES (id('cv'), :user, 'Marker', 'classic', 'fr', '{}', '[]', 1, now());
INSERT INTO recruiter_requests VALUES (id('request'), :user, 'Marker', '12345678900015', 'pending', '', now());
INSERT INTO saved_searches (id, user_id, query, city, contract_type, has_alerts, created_at) VALUES (id('search'), :user, 'Marker', '', '', true, now());
INSERT INTO offers (id, published_at, expires_on, state, contract_type, recruiter_id, title, company_name, city, profession, created_at, description) VALUES
    (id('offer'), now(), '2099-01-01', 'published', 'internship', :user, 'Marker', 'Marker', 'Lyon', 'Sales', now(), 'Marker'),
    (id('other offer'), now(), '2099-01-01', 'published', 'internship', :other, 'Analyst', 'Brumel', 'Lyon', 'Sales', now(), 'Text');
INSERT INTO applications (id, offer_id, user_id, cv_id, pdf_media_id, message, status, created_at, updated_at) VALUES
    (id('application'), id('other offer'), :user, id('cv'), (SELECT id FROM media WHERE owner_id = :user AND visibility = 'private'), 'Marker', 'sent', now(), now()),
    (id('other application'), id('offer'), :other, id('other cv'), id('other pdf'), 'Hello', 'sent', now(), now());

INSERT INTO housing_listings (id, publisher_id, state, title, city, rent_euros, surface_m2, description, created_at, published_at) VALUES
    (id('listing'), :user, 'published', 'Marker', 'Lyon', 500, 20, 'Marker', now(), now()),
    (id('other listing'), :other, 'published', 'Studio', 'Lyon', 500, 20, 'Text', now(), now());
INSERT INTO messages (id, listing_id, from_id, to_id, body, created_at) VALUES
    (id('sent message'), id('other listing'), :user, :other, 'Marker', now()),
    (id('received message'), id('other listing'), :other, :user, 'Hello Marker', now());
INSERT INTO inbox_entries (user_id, listing_id, participant_id, last_message_id, last_message_at, created_at) VALUES
    (:user, id('other listing'), :other, id('received message'), now(), now()),
    (:other, id('other listing'), :user, id('received message'), now(), now());

INSERT INTO threads (id, subject_id, author_id, title, body, upvotes, reply_count, created_at) VALUES
    (id('thread'), id('subject'), :user, 'Public question', 'Text', 0, 0, now()),
    (id('other thread'), id('subject'), :other, 'Another question', 'Text', 1, 2, now());
INSERT INTO thread_images SELECT id('thread'), id, 1 FROM media WHERE owner_id = :user AND visibility = 'public';
INSERT INTO posts (id, thread_id, author_id, body, upvotes, created_at) VALUES
    (id('post'), id('other thread'), :user, 'Public reply', 0, now()),
    (id('other post'), id('other thread'), :other, 'Another reply', 1, now());
INSERT INTO daily_write_counts VALUES (:user, 'threads', '2027-01-01', 1);
INSERT INTO thread_votes VALUES (id('other thread'), :user);
INSERT INTO post_votes VALUES (id('other post'), :user);

INSERT INTO user_blocks VALUES (:user, :other), (:other, :user);
INSERT INTO reports (id, target_type, target_id, reporter_id, reason, comment, created_at) VALUES
    (id('report'), 'thread', id('other thread'), :user, 'spam', 'Marker', now()),
    (id('other report'), 'message', id('sent message'), :other, 'spam', 'Marker insulted me', now());
INSERT INTO moderation_entries VALUES ('message', id('sent message'), 'reported', now());
INSERT INTO audit_entries (id, editor_id, action, target_type, target_id, author_id, title, reason, created_at) VALUES
    (id('decision'), :user, 'approve', 'offer', id('other offer'), :other, 'Analyst', '', now()),
    (id('other decision'), :other, 'approve', 'offer', id('offer'), :user, 'Marker', '', now()),
    (id('suspension'), :other, 'suspend', NULL, :user, :user, 'Zoé Marker', 'Marker sent spam', now());
INSERT INTO notifications (id, user_id, kind, target_type, target_id, title, outcome, reason, created_at) VALUES
    (id('notification'), :user, 'reply', 'thread', id('thread'), 'Marker', '', '', now()),
    (id('status notification'), :other, 'applicationStatus', 'application', id('other application'), 'Marker', 'viewed', '', now()),
    (id('match notification'), :other, 'savedSearchMatch', 'offer', id('offer'), 'Marker', '', '', now()),
    (id('unrelated notification'), :other, 'reply', 'thread', id('other thread'), 'Another question', '', '', now());
INSERT INTO idempotency_keys (user_id, key, request_hash, response_body, created_at) VALUES
    (:user, 'own', 'a', 'Marker', now()),
    (:other, 'applicant', 'a', convert_to(json_build_object('id', id('application'), 'name', 'Zoé Marker')::text, 'UTF8'), now()),
    (:other, 'unrelated', 'a', convert_to(json_build_object('id', id('other post'))::text, 'UTF8'), now());
