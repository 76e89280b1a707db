-- Up Migration

ALTER TABLE subscriptions
  -- Together these order a store's statements, which can arrive late or be replayed.
  ADD purchased_at timestamptz,
  ADD issued_at timestamptz,
  -- When the server last asked the store, successfully or not.
  ADD checked_at timestamptz;
