-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE subscriptions (
  source text NOT NULL CHECK (source IN ('appStore', 'googlePlay', 'operator')),
  -- An original transaction id, a purchase token or, for an operator, the account id.
  source_id text NOT NULL,
  -- Null if a store's notification arrived before any account presented the receipt.
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'tier1', 'tier2')),
  expires_at timestamptz,
  PRIMARY KEY (source, source_id)
);
CREATE INDEX ON subscriptions (account_id);

CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
