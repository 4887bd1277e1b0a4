CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  password_hash text,
  apple_subject text UNIQUE,
  apple_refresh_token text,
  plan_id text NOT NULL DEFAULT 'free' CHECK (plan_id IN ('free', 'pro', 'business')),
  subscription_store text,
  subscription_expires_at timestamptz,
  subscription_will_renew boolean,
  -- The newest change_number among this user's models, categories and room plans.
  last_change_number bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (apple_subject IS NOT NULL OR (email IS NOT NULL AND password_hash IS NOT NULL))
);

-- An Apple account is identified by apple_subject, so it may repeat a password account's email.
CREATE UNIQUE INDEX users_login_email_key ON users (email) WHERE password_hash IS NOT NULL;

-- One row per refresh token family. Only token_generation and its predecessor are accepted.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE apple_nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  key_prefix text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  last_used_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON api_keys (owner_id);

-- The layout that rate-limiter-flexible requires. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
