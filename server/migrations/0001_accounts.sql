CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased by the server, so equality is the address comparison.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    -- Null for an account that signs in only by magic link.
    password_hash text,
    email_verified boolean NOT NULL DEFAULT false,
    -- Part of the key that password attempts are rate limited by.
    sign_in_count integer NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_from_magic_link boolean NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- Extended by every refresh.
    expires_at timestamptz(3) NOT NULL,
    -- The refresh token presented last. Only it and its children are valid.
    current_token_hash bytea NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- The token that was exchanged for this one; null for a session's first token.
    parent_hash bytea,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TYPE email_challenge_purpose AS ENUM ('verification', 'magic_link');

-- A mailed code, with a link token for a magic link. The primary key makes a new one void the old.
CREATE TABLE email_challenges (
    email text NOT NULL,
    purpose email_challenge_purpose NOT NULL,
    code_hash bytea NOT NULL,
    token_hash bytea UNIQUE,
    expires_at timestamptz(3) NOT NULL,
    PRIMARY KEY (email, purpose)
);

-- The latest period that each scheduled job was claimed for, so that one instance runs it.
CREATE TABLE job_runs (
    name text PRIMARY KEY,
    period_start timestamptz(3) NOT NULL
);
