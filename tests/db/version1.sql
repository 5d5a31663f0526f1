-- The first released database, with a row of each kind. It must open, whole, in every later release.
CREATE TABLE saved_devices (
  id TEXT PRIMARY KEY,
  nickname TEXT NOT NULL,
  deviceId TEXT NOT NULL UNIQUE,
  advertisedName TEXT,
  manufacturerId INTEGER,
  serviceUuids TEXT NOT NULL,
  serviceDataUuids TEXT NOT NULL,
  connectable INTEGER NOT NULL,
  kind TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  lastFoundAt INTEGER
);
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
CREATE TABLE watch_jobs (
  id TEXT PRIMARY KEY,
  savedDeviceId TEXT NOT NULL REFERENCES saved_devices (id) ON DELETE CASCADE,
  startedAt INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL,
  state TEXT NOT NULL,
  listenedMs INTEGER NOT NULL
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
);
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
INSERT INTO saved_devices VALUES ('d1', 'Gym buds 🎧', 'D4:3A:2C:71:9E:05', 'Pocket Buds', 301, '["0000180f-0000-1000-8000-00805f9b34fb"]', '[]', 1, 'earbuds', 1799000000000, 1799000100000);
INSERT INTO search_sessions VALUES ('s1', 'd1', 'D4:3A:2C:71:9E:05', 1799000050000, 1799000100000, 'found', 1, 0, 1799000100000, 0);
INSERT INTO watch_jobs VALUES ('w1', 'd1', 1799000200000, 1799002000000, 'expired', 1800000);
INSERT INTO hr_sessions VALUES ('h1', 'E6:4F:93:0A:5D:18', 'Chest Strap', 1799003000000, 1799003003000, 'stopped', 141, 142, 140, 190, 1);
INSERT INTO hr_samples VALUES ('h1', 1799003001000, 140, '[429]'), ('h1', 1799003002000, 142, '[]');
INSERT INTO tracker_sightings VALUES ('E0:2D:88:76:CA:53', 'tile_like', 'Tile tag', 0, 1799004000000, 1799004700000, 3, 1);
PRAGMA user_version = 1;
