-- The newest verified state of each store subscription.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's originalTransactionId, or Google's purchase token.
  purchase_id text NOT NULL,
  -- The row outlives its account, so that a new account cannot replay a refunded receipt.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  plan_id text NOT NULL CHECK (plan_id IN ('pro', 'business')),
  -- (purchased_at, signed_at) orders the states of one subscription.
  purchased_at timestamptz NOT NULL,
  signed_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  grace_expires_at timestamptz,
  will_renew boolean,
  is_revoked boolean NOT NULL,
  is_replaced boolean NOT NULL DEFAULT false,
  -- NULL when the purchase grants nothing at any time.
  entitled_until timestamptz GENERATED ALWAYS AS (
    CASE WHEN NOT is_revoked AND NOT is_replaced THEN greatest(expires_at, grace_expires_at) END
  ) STORED,
  PRIMARY KEY (store, purchase_id)
);

CREATE INDEX ON purchases (user_id);
