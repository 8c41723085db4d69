-- Derived: only settlement writes these rows.
create table attendance_days (
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  status text check (status in ('present', 'late', 'absent', 'leave', 'holiday', 'weekend')),
  "firstIn" timestamptz,
  "lastOut" timestamptz,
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
  primary key ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);
create index on attendance_days ("companyId", date);

create table corrections (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  "authorId" uuid not null,
  date date not null,
  periods jsonb not null,
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  "reviewerId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  "createdAt" timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "authorId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id)
);
create index on corrections ("memberId", date);
