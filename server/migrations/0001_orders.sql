CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- SHA-256 of the purchase token.
  token_hash bytea NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'refunded')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX orders_by_token ON orders (token_hash);

-- A token has one order that is open or paid, so nobody can be asked to pay twice.
CREATE UNIQUE INDEX one_live_order_per_token ON orders (token_hash) WHERE status <> 'refunded';
