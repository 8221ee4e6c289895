-- Up Migration

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The greatest records.sequence of this share. Writers lock this row, so sequences become
  -- visible in ascending order.
  last_sequence bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- An ended membership keeps its token_hash, with share_id and display_name set to NULL. That row
-- distinguishes "share ended" from an unknown token.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  share_id uuid REFERENCES shares,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  display_name text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((share_id IS NULL) = (display_name IS NULL))
);
CREATE INDEX members_share_id_index ON members (share_id);

CREATE TABLE invitations (
  code_hash bytea PRIMARY KEY,
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  accepted_member_id uuid REFERENCES members
);
CREATE INDEX invitations_share_id_index ON invitations (share_id);

-- Timestamps are stored as the ISO strings that the phone sent. With the "C" collation,
-- (updated_at, revision_id) sorts exactly as the app's isNewerVersion compares versions.
CREATE TABLE records (
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('event', 'supply')),
  sequence bigint NOT NULL,
  updated_at text COLLATE "C" NOT NULL,
  revision_id uuid NOT NULL,
  deleted_at text,
  fields jsonb,
  PRIMARY KEY (share_id, id, type),
  CHECK ((deleted_at IS NULL) = (fields IS NOT NULL))
);
CREATE UNIQUE INDEX records_share_id_sequence_index ON records (share_id, sequence);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE rate_limits, records, invitations, members, shares;
