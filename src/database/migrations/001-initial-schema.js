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

  -- At most one row. The id is local, so rejoining the same share makes a different membership.
  CREATE TABLE memberships (
    id TEXT PRIMARY KEY NOT NULL,
    share_id TEXT NOT NULL,
    provider TEXT NOT NULL CHECK (provider IN ('server', 'icloud')),
    role TEXT NOT NULL CHECK (role IN ('owner', 'member')),
    cursor TEXT,
    -- 1 from the provider's "share ended" answer until the user dismisses the notice.
    has_ended INTEGER NOT NULL
  );

  -- The latest known version of every record of the share, tombstones included.
  CREATE TABLE sync_records (
    id TEXT PRIMARY KEY NOT NULL,
    -- NULL for a supply that is known only by its tombstone.
    event_id TEXT,
    -- A Change, as JSON.
    change TEXT NOT NULL,
    -- The rows where this is not NULL are the outbox.
    outbox_state TEXT CHECK (outbox_state IN ('queued', 'refused')),
    -- For an event that this phone created; NULL otherwise.
    ownership TEXT CHECK (ownership IN ('shared', 'unshared'))
  );
  CREATE INDEX sync_records_event_id ON sync_records (event_id);
  CREATE INDEX sync_records_outbox ON sync_records (outbox_state) WHERE outbox_state IS NOT NULL;
`;
