-- Columns that attribute a row to a user (created_by, edited_by, actor_id and the like) have no
-- foreign key: the row outlives the account, and an id without a user is shown as "Former member".

CREATE TABLE garages (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- Incremented by every write. The row lock that this takes serializes the garage's writes.
    revision bigint NOT NULL DEFAULT 0,
    -- Revisions are comparable only within one epoch. Restoring a backup replaces it.
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

-- Declared in ascending order of privilege, so roles compare with >=.
CREATE TYPE garage_role AS ENUM ('viewer', 'editor', 'admin');

CREATE TABLE memberships (
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role garage_role NOT NULL,
    joined_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (garage_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked', 'expired');

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    email text NOT NULL,
    role garage_role NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    status invite_status NOT NULL DEFAULT 'pending',
    invited_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON invites (garage_id);
CREATE INDEX ON invites (email);
CREATE UNIQUE INDEX ON invites (garage_id, email) WHERE status = 'pending';

CREATE TYPE activity_action AS ENUM ('created', 'updated', 'deleted', 'status_changed');
CREATE TYPE activity_entity AS ENUM (
    'garage', 'member', 'invite', 'vehicle', 'photo', 'part', 'serviceEntry', 'servicePart',
    'shoppingItem', 'task', 'checklistTemplate', 'checklistRun'
);

CREATE TABLE activity_events (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    revision bigint NOT NULL,
    actor_id uuid NOT NULL,
    entity activity_entity NOT NULL,
    entity_id uuid NOT NULL,
    action activity_action NOT NULL,
    summary text NOT NULL,
    subject text NOT NULL,
    vehicle_id uuid,
    changes jsonb NOT NULL,
    is_overwrite boolean NOT NULL,
    is_superseded boolean NOT NULL,
    other_editor_id uuid,
    at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    -- A revision has at most one event, so the feed pages by revision.
    PRIMARY KEY (garage_id, revision)
);
CREATE INDEX ON activity_events (at);
-- Account deletion looks up the events that name a person.
CREATE INDEX ON activity_events (entity_id) WHERE entity = 'member';
CREATE INDEX ON activity_events (subject) WHERE entity = 'invite';

-- The outcome of each committed request that carried an Idempotency-Key.
CREATE TABLE mutation_log (
    user_id uuid NOT NULL,
    mutation_id uuid NOT NULL,
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    revision bigint NOT NULL,
    status integer NOT NULL,
    error_code text,
    PRIMARY KEY (mutation_id, user_id)
);
CREATE INDEX ON mutation_log (garage_id, revision);

CREATE TABLE tombstones (
    garage_id uuid NOT NULL REFERENCES garages ON DELETE CASCADE,
    revision bigint NOT NULL,
    -- A key of `records` in the changes response.
    collection text NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (garage_id, revision, collection, record_id)
);
