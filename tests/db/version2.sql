-- A database as storage version 2 writes it. Every later release must open it whole, so it never changes.
PRAGMA user_version = 2;
CREATE TABLE saved_devices (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL,
    deviceId TEXT NOT NULL UNIQUE,
    advertisedName TEXT,
    serviceUuids TEXT NOT NULL,
    serviceDataUuids TEXT NOT NULL,
    connectable INTEGER NOT NULL,
    kind TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    lastFoundAt INTEGER
  , manufacturerIds TEXT NOT NULL DEFAULT '[]', sentName TEXT, extendedOnly INTEGER NOT NULL DEFAULT 1, product TEXT NOT NULL DEFAULT '{}', pairing TEXT NOT NULL DEFAULT 'null', neighbourIds TEXT NOT NULL DEFAULT '[]');
CREATE TABLE search_sessions (
    id TEXT PRIMARY KEY,
    savedDeviceId TEXT REFERENCES saved_devices (id) ON DELETE SET NULL,
    deviceId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    outcome TEXT NOT NULL,
    soundOn INTEGER NOT NULL,
    vibrationOn INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL,
    wasLost INTEGER NOT NULL
  );
CREATE TABLE hr_sessions (
    id TEXT PRIMARY KEY,
    strapDeviceId TEXT NOT NULL,
    strapName TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    state TEXT NOT NULL,
    avg INTEGER,
    max INTEGER,
    min INTEGER,
    maxHr INTEGER NOT NULL,
    saved INTEGER NOT NULL
  , recordedMs INTEGER NOT NULL DEFAULT 0, pausedMs INTEGER NOT NULL DEFAULT 0);
CREATE TABLE hr_samples (
    sessionId TEXT NOT NULL REFERENCES hr_sessions (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    bpm INTEGER NOT NULL,
    rr TEXT NOT NULL
  );
CREATE INDEX hr_samples_by_session ON hr_samples (sessionId, t, bpm);
CREATE TABLE tracker_sightings (
    deviceId TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    label TEXT NOT NULL,
    canSound INTEGER NOT NULL,
    firstSeen INTEGER NOT NULL,
    lastSeen INTEGER NOT NULL,
    count INTEGER NOT NULL,
    ignored INTEGER NOT NULL
  );
CREATE INDEX search_sessions_by_device ON search_sessions (savedDeviceId, outcome, endedAt);
CREATE TABLE watch_jobs (
    id TEXT PRIMARY KEY,
    savedDeviceId TEXT REFERENCES saved_devices (id) ON DELETE CASCADE,
    wanted TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    expiresAt INTEGER NOT NULL,
    state TEXT NOT NULL,
    listenedMs INTEGER NOT NULL,
    lookAlikeCount INTEGER NOT NULL,
    dismissed INTEGER NOT NULL
  );
INSERT INTO saved_devices VALUES ('id-1', 'Gym buds 🎧', 'D4:3A:2C:71:9E:05', 'Pocket Buds', '[]', '[]', 1, 'earbuds', 1799236805500, 1799236810500, '[301]', 'Pocket Buds', 0, '{"family":"sony","maker":"Sony","model":null,"kind":"earbuds","description":"Sony earbuds","colour":null,"battery":null,"evidence":10}', '{"deviceId":"11:22:33:44:55:66","name":"Sam’s buds"}', '["D4:3A:2C:18:44:B9"]');
INSERT INTO search_sessions VALUES ('id-2', 'id-1', 'D4:3A:2C:71:9E:05', 1799236805500, 1799236810500, 'found', 1, 1, 1799236810500, 0);
INSERT INTO watch_jobs VALUES ('id-4', NULL, '{"kinds":["watch","band"],"text":"Garmin"}', 1799236887500, 1799238687500, 'expired', 1800000, 0, 0);
INSERT INTO hr_sessions VALUES ('id-3', 'E6:4F:93:0A:5D:18', 'Chest Strap', 1799236812500, 1799236825500, 'stopped', 102, 103, 101, 190, 1, 2350, 10650);
INSERT INTO hr_samples VALUES ('id-3', 1799236812850, 103, '[583,577]');
INSERT INTO hr_samples VALUES ('id-3', 1799236813850, 102, '[588,583]');
INSERT INTO hr_samples VALUES ('id-3', 1799236814850, 101, '[594,588]');
INSERT INTO tracker_sightings VALUES ('E0:2D:88:76:CA:53', 'tile_like', 'Tile tag', 0, 1799236826788, 1799236884946, 1, 0);
