-- Up Migration

-- An id made by a phone. Byte order makes comparisons fast and independent of the database's locale.
CREATE DOMAIN record_id AS text COLLATE "C";

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  join_code text NOT NULL UNIQUE,
  current_period_label text,
  published_at timestamptz NOT NULL DEFAULT 'epoch',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE memberships (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  user_id uuid REFERENCES accounts ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('compiler', 'evaluator')),
  progress_counts jsonb NOT NULL DEFAULT '[]',
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE standard_positions (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  id record_id,
  title text NOT NULL,
  profile jsonb NOT NULL,
  deleted boolean NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

CREATE TABLE standard_facets (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  id record_id,
  name text NOT NULL,
  description text NOT NULL,
  level_descriptions text[],
  interview_question text,
  deleted boolean NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

CREATE TABLE standard_people (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  id record_id,
  name text,
  kind text,
  position_id record_id,
  external_id text,
  team text,
  deleted boolean NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id),
  CONSTRAINT live_person_is_complete CHECK (deleted OR num_nulls(name, kind, position_id) = 0),
  CONSTRAINT tombstone_is_empty
    CHECK (NOT deleted OR num_nonnulls(name, kind, position_id, external_id, team) = 0)
);
CREATE INDEX ON standard_people (workspace_id, changed_at);

CREATE TABLE evaluations (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  -- No foreign key: the id outlives the account, so that deleted accounts remain distinct evaluators.
  evaluator_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  submitted_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL,
  date date NOT NULL,
  score_tenths smallint NOT NULL,
  id record_id,
  person_id record_id NOT NULL,
  person_name text NOT NULL,
  person_kind text NOT NULL,
  position_id record_id NOT NULL,
  position_title text NOT NULL,
  period_label text COLLATE "C" NOT NULL,
  -- Hash of position_id, position_title, facet_ids and facet_names: the narrow key that the summary groups by.
  subtotal_key bytea NOT NULL,
  voided_at timestamptz,
  voided_by uuid,
  void_reason text,
  -- Parallel arrays with one element per facet of the profile snapshot. A submit writes a single row.
  facet_ids text[] NOT NULL,
  facet_names text[] NOT NULL,
  weights smallint[] NOT NULL,
  rating_values smallint[] NOT NULL,
  notes text[] NOT NULL,
  comment text NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX evaluations_by_sequence ON evaluations (workspace_id, sequence_number);
CREATE INDEX evaluations_by_period ON evaluations (workspace_id, period_label, sequence_number) INCLUDE (date)
  WHERE voided_at IS NULL;
-- Yields each evaluator's latest score of each person over all periods, with no sort and no table access.
CREATE INDEX evaluations_by_person ON evaluations
  (workspace_id, person_id, position_id, evaluator_id, date DESC, created_at DESC, sequence_number DESC)
  INCLUDE (voided_at, score_tenths, person_kind, person_name, position_title);

CREATE TABLE erased_people (
  workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
  person_id record_id,
  PRIMARY KEY (workspace_id, person_id)
);

-- Key of the advisory lock that submits for a person share, and that the person's erasure holds exclusively.
CREATE FUNCTION get_person_lock_key(workspace_id uuid, person_id text) RETURNS bigint LANGUAGE sql IMMUTABLE
  RETURN hashtextextended(workspace_id::text || person_id, 0);

-- A condition in the INSERT itself would use the snapshot from before the lock wait, and so would miss an
-- erasure that commits during the wait. Each statement of a trigger function takes a new snapshot.
CREATE FUNCTION skip_erased_person() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(get_person_lock_key(NEW.workspace_id, NEW.person_id));
  IF EXISTS (SELECT FROM erased_people WHERE workspace_id = NEW.workspace_id AND person_id = NEW.person_id) THEN
    RETURN NULL;
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER skip_erased_person BEFORE INSERT ON evaluations
  FOR EACH ROW EXECUTE FUNCTION skip_erased_person();
