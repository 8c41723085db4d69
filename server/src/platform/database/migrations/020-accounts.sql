create table accounts (
  "authUid" uuid primary key references members ("authUid"),
  email text not null unique,
  "passwordHash" text not null
);

-- A token names one of these rows, so deleting the row ends the token.
create table sessions (
  id uuid primary key,
  "memberId" uuid not null references members,
  "lastUsedAt" timestamptz not null
);
create index on sessions ("memberId");
