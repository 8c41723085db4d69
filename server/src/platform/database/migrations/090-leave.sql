-- charges splits the days by the calendar year that they fall in.
create table leave_requests (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  type text not null check (type in ('annual', 'sick', 'unpaid')),
  start date not null,
  "end" date not null,
  "halfStart" boolean not null,
  "halfEnd" boolean not null,
  days numeric not null,
  charges jsonb not null,
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  "authorId" uuid not null,
  "createdAt" timestamptz not null,
  "approverId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  "selfApproved" boolean not null default false,
  "cancelledBy" uuid,
  "cancelledAt" timestamptz,
  "cancelReason" text,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "authorId") references members ("companyId", id),
  foreign key ("companyId", "approverId") references members ("companyId", id),
  foreign key ("companyId", "cancelledBy") references members ("companyId", id)
);
create index on leave_requests ("memberId", "end", start);
create index on leave_requests ("memberId") where type = 'annual';
create index on leave_requests ("companyId", seq) where status = 'pending';
create index on leave_requests ("companyId", "end", start) where status = 'approved';

-- The company's settings as they stood up to a year, once they have changed since.
create table past_leave_terms (
  "companyId" uuid not null references companies,
  "throughYear" integer not null,
  "leaveDaysPerYear" numeric not null,
  "carryOverMaxDays" numeric not null,
  primary key ("companyId", "throughYear")
);

-- Null days mean that the company's allowance applies again from that year.
create table leave_allowances (
  "companyId" uuid not null,
  "memberId" uuid not null,
  "fromYear" integer not null,
  days numeric,
  primary key ("memberId", "fromYear"),
  foreign key ("companyId", "memberId") references members ("companyId", id)
);

create table leave_adjustments (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  year integer not null,
  days numeric not null,
  reason text not null,
  "authorId" uuid not null,
  at timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "authorId") references members ("companyId", id)
);
create index on leave_adjustments ("memberId", year);
