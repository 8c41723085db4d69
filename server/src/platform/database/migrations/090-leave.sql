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
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  "approverId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  "createdAt" timestamptz not null,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "approverId") references members ("companyId", id)
);
create index on leave_requests ("memberId", "end");
