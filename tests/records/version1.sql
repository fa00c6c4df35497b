-- A user's database as version 1 of the schema saves it. Every later version must open it whole.
PRAGMA user_version = 1;
CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL);
INSERT INTO setting VALUES ('script', '"devanagari"');
INSERT INTO setting VALUES ('fontScale', '130');
CREATE TABLE search_history (query TEXT PRIMARY KEY, at TEXT NOT NULL);
INSERT INTO search_history VALUES ('धर्म', '2027-01-06T07:58:04.946Z');
INSERT INTO search_history VALUES ('rāmo''pi', '2027-01-06T07:58:04.947Z');
CREATE TABLE favourite ( headword_id INTEGER PRIMARY KEY, key TEXT NOT NULL, created_at TEXT NOT NULL );
INSERT INTO favourite VALUES (17453784652688, 'Darma', '2027-01-06T07:58:04.947Z');
INSERT INTO favourite VALUES (37852356557906, 'gam', '2027-01-06T07:58:04.952Z');
CREATE TABLE bookmark ( id TEXT PRIMARY KEY, passage_id INTEGER NOT NULL, label TEXT NOT NULL, created_at TEXT NOT NULL );
INSERT INTO bookmark VALUES ('90daba46-c995-40d3-b8b2-fbdfec2dcde6', 100002013, 'О душе', '2027-01-06T07:58:04.958Z');
CREATE TABLE reading_position ( text_id TEXT PRIMARY KEY, passage_id INTEGER NOT NULL, offset REAL NOT NULL, updated_at TEXT NOT NULL );
INSERT INTO reading_position VALUES ('gita', 100002047, 0.25, '2027-01-06T07:58:04.958Z');
