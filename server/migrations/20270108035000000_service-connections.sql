-- Up Migration

CREATE TABLE service_authorizations (
  state_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  service_id text NOT NULL,
  encrypted_code_verifier bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE service_connections (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  service_id text NOT NULL,
  encrypted_tokens bytea NOT NULL,
  PRIMARY KEY (account_id, service_id)
);

CREATE TABLE service_uploads (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  service_id text NOT NULL,
  activity_id text NOT NULL,
  -- NULL once the service has accepted the file.
  lease_expires_at timestamptz,
  PRIMARY KEY (account_id, service_id, activity_id)
);
