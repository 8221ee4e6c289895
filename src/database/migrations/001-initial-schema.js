export const INITIAL_SCHEMA = `
  CREATE TABLE children (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE newsletters (
    id TEXT PRIMARY KEY NOT NULL,
    -- A file name in the photo directory; NULL for pasted text.
    photo_path TEXT,
    recognized_text TEXT NOT NULL,
    scanned_at TEXT NOT NULL,
    child_id TEXT REFERENCES children (id)
  );
  CREATE INDEX newsletters_child_id ON newsletters (child_id);

  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    due_date TEXT NOT NULL,
    time TEXT,
    child_id TEXT REFERENCES children (id),
    newsletter_id TEXT REFERENCES newsletters (id),
    note TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('scan', 'manual')),
    google_event_id TEXT,
    google_sync_state TEXT NOT NULL
      CHECK (google_sync_state IN ('none', 'pending', 'synced', 'failed')),
    -- What Google last received, for detecting that its copy is out of date.
    google_exported_content TEXT,
    share_id TEXT,
    -- 1 if another family member created the event.
    is_received INTEGER NOT NULL,
    -- The sender's child, shown when child_id is NULL.
    shared_child_name TEXT,
    shared_child_color TEXT,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX events_child_id ON events (child_id);
  CREATE INDEX events_newsletter_id ON events (newsletter_id);

  CREATE TABLE supplies (
    id TEXT PRIMARY KEY NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    checked INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    checked_at TEXT,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX supplies_event_id ON supplies (event_id);

  -- Google Calendar events that are still to be deleted, by their Google id.
  CREATE TABLE google_deletions (
    id TEXT PRIMARY KEY NOT NULL
  );
`;
