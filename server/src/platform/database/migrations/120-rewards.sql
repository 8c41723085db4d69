-- Settlement derives the streak badges. A reviewer gives the bonuses.
create table rewards (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  kind text not null check (kind in ('streak_badge', 'points')),
  date date not null,
  "streakLength" integer not null,
  points integer not null,
  at timestamptz not null,
  "giverId" uuid,
  reason text,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "giverId") references members ("companyId", id)
);
create index on rewards ("memberId", date, seq) include (points);
create unique index on rewards ("memberId", date) where kind = 'streak_badge';

-- A record that is void with no voidedBy lost its cause, and settlement voided it.
create table discipline_records (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  kind text not null check (kind in ('missing_plan', 'late_plan', 'missing_report', 'late_report', 'late_checkin')),
  points integer not null,
  evidence text not null,
  at timestamptz not null,
  "voidedAt" timestamptz,
  "voidedBy" uuid,
  "voidReason" text,
  unique ("memberId", date, kind) include (points, "voidedAt"),
  unique (id, "companyId"),
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "voidedBy") references members ("companyId", id)
);

create table excused_days (
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  "reviewerId" uuid not null,
  reason text not null,
  at timestamptz not null,
  primary key ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);

create table disputes (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "recordId" uuid not null unique,
  "memberId" uuid not null,
  reason text not null,
  "createdAt" timestamptz not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  "reviewerId" uuid,
  "decidedAt" timestamptz,
  answer text,
  foreign key ("companyId", "recordId") references discipline_records ("companyId", id) on delete cascade,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);
create index on disputes ("companyId", seq) where status = 'pending';
