-- Up Migration

CREATE TABLE subscriptions (
  source text NOT NULL CHECK (source IN ('appStore', 'googlePlay', 'operator')),
  -- An original transaction id, a purchase token or, for an operator, the account id.
  source_id text NOT NULL,
  -- Null if a store's notification arrived before any account presented the receipt.
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'tier1', 'tier2')),
  expires_at timestamptz,
  -- Together these order a store's statements, which can arrive late or be replayed.
  purchased_at timestamptz,
  issued_at timestamptz,
  -- When the server last asked the store, successfully or not.
  checked_at timestamptz,
  PRIMARY KEY (source, source_id)
);
CREATE INDEX ON subscriptions (account_id);
