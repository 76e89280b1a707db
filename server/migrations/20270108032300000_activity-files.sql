-- Up Migration

CREATE TABLE activity_files (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  activity_id text NOT NULL,
  -- Changes with each upload, so that a download never mixes two versions.
  version uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  content_type text NOT NULL,
  details jsonb NOT NULL,
  size_bytes integer NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  content bytea NOT NULL,
  PRIMARY KEY (account_id, activity_id)
);

-- Without compression, substring() reads only the requested range.
ALTER TABLE activity_files ALTER content SET STORAGE EXTERNAL;
