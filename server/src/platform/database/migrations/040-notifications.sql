create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  kind text not null,
  "refId" uuid,
  title text not null,
  body text not null,
  link text not null,
  key text,
  read boolean not null default false,
  at timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
create index on notifications ("memberId", seq);
create index on notifications ("memberId") where not read;
create unique index on notifications ("memberId", key) where key is not null;

-- A push token goes with the sign-in that registered it.
create table push_tokens (
  token text primary key,
  "memberId" uuid not null references members,
  "sessionId" uuid not null references sessions on delete cascade
);
create index on push_tokens ("memberId");
create index on push_tokens ("sessionId");

-- No reminder can fall due for a member before this. It starts in the past, so a new member is looked at at once.
alter table members add "remindAt" timestamptz default 'epoch';
create index on members ("remindAt");
