export const SHARING_SCHEMA = `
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
