-- Holds the latest terms. They are also kept, by date, in shift_versions.
create table shifts (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null references companies,
  name text not null,
  start text not null,
  "end" text not null,
  weekdays integer[] not null,
  "forEveryone" boolean not null,
  "worksOnHolidays" boolean not null,
  "breakMin" integer not null,
  "planDeadline" text,
  "reportDeadline" text,
  "archivedAt" timestamptz,
  unique ("companyId", id)
);

-- Null terms mean that the shift is removed from that date on.
create table shift_versions (
  "companyId" uuid not null,
  "shiftId" uuid not null,
  "validFrom" date not null,
  terms jsonb,
  primary key ("companyId", "shiftId", "validFrom"),
  foreign key ("companyId", "shiftId") references shifts ("companyId", id)
);

create table shift_assignments (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  "shiftId" uuid not null,
  "from" date not null,
  "to" date,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "shiftId") references shifts ("companyId", id)
);
create index on shift_assignments ("memberId", seq);
create index on shift_assignments ("shiftId", seq);

-- With no shift, the member is off that day.
create table day_overrides (
  "companyId" uuid not null,
  "memberId" uuid not null,
  date date not null,
  "shiftId" uuid,
  primary key ("memberId", date),
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "shiftId") references shifts ("companyId", id)
);
create index on day_overrides ("shiftId", date);

create table holidays (
  id uuid primary key,
  "companyId" uuid not null references companies,
  date date not null,
  name text not null,
  unique ("companyId", date)
);
