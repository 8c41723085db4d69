-- The answer to each successful write that carried an idempotency key.
create table receipts (
  "memberId" uuid not null,
  key uuid not null,
  fingerprint text not null,
  answer text,
  at timestamptz not null,
  primary key ("memberId", key)
);
create index on receipts (at);
