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

-- An account has one code at a time: a new one replaces the last.
create table reset_codes (
  "authUid" uuid primary key references accounts,
  digest text not null,
  "expiresAt" timestamptz not null,
  tries integer not null
);

-- The key is a digest of what was tried, and of an e-mail address or a network.
create table failed_attempts (
  key text primary key,
  since timestamptz not null,
  count integer not null
);
create index on failed_attempts (since);

-- Digests of the networks from which a company's members have signed in.
create table known_networks (
  network text not null,
  "companyId" uuid not null references companies,
  "lastUsedAt" timestamptz not null,
  primary key (network, "companyId")
);
create index on known_networks ("lastUsedAt");
