-- How far settlement has come. Days before "openFrom" change only with a new fact, and time alone
-- changes nothing before "settleAt", which is null once a leaver's last day is settled.
-- By default both lie in the past, so a new member is due at once.
alter table members
  add "openFrom" date not null default 'epoch',
  add "settleAt" timestamptz default 'epoch';
create index on members ("settleAt");

-- Derived: only settlement writes these rows.
create table attendance_days (
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  status text check (status in ('present', 'late', 'absent', 'leave', 'holiday', 'weekend')),
  "firstIn" timestamptz,
  "lastOut" timestamptz,
  periods jsonb not null default '[]',
  "workedMin" integer not null,
  "lateMin" integer not null,
  "paidMin" integer not null,
  "overtimeMin" integer not null,
  "holidayMin" integer not null,
  "leaveDays" float8 not null,
  "annualLeaveDays" float8 not null,
  "sickLeaveDays" float8 not null,
  "unpaidLeaveDays" float8 not null,
  "needsReview" boolean not null,
  "reviewCauses" text[] not null default '{}',
  corrected boolean not null default false,
  streak integer not null default 0,
  "bestStreak" integer not null default 0,
  "weekPaidMin" integer not null default 0,
  primary key ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
create index on attendance_days ("companyId", date);
create index on attendance_days ("companyId", date) where "needsReview";

-- A decision takes a new seq, so that the correction approved last is the one that holds.
create table corrections (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  "authorId" uuid not null,
  date date not null,
  periods jsonb not null,
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  "reviewerId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  "selfApproved" boolean not null default false,
  "createdAt" timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "authorId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);
create index on corrections ("memberId", date);
create index on corrections ("companyId", seq) where status = 'pending';

-- A reviewer found the day in order as it stood. A cause that arises later marks it for review again.
create table day_confirmations (
  seq bigint generated always as identity primary key,
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  causes text[] not null,
  "reviewerId" uuid not null,
  reason text,
  at timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);
create index on day_confirmations ("memberId", date);
