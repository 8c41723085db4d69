-- What was recorded never changes. Only the review does, and the photo may be erased.
create table check_ins (
  id uuid primary key,
  seq bigint generated always as identity,
  "companyId" uuid not null,
  "memberId" uuid not null,
  type text not null check (type in ('in', 'out')),
  at timestamptz not null,
  "deviceAt" timestamptz,
  "receivedAt" timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  "accuracyM" float8,
  "mockLocation" boolean not null,
  "workplaceId" uuid not null,
  "workplaceName" text not null,
  "radiusM" integer not null,
  "distanceM" float8 not null,
  "photoPath" text,
  "photoHash" text not null,
  "pickedAsReference" boolean not null default false,
  client text check (client in ('phone', 'browser')),
  "deviceId" text,
  note text,
  status text not null check (status in ('accepted', 'out_of_range', 'flagged', 'approved', 'rejected')),
  reasons text[] not null default '{}',
  warnings text[] not null default '{}',
  "worthALook" boolean not null default false,
  "reviewerId" uuid,
  "decidedAt" timestamptz,
  "decisionReason" text,
  "selfApproved" boolean not null default false,
  foreign key ("companyId", "memberId") references members ("companyId", id),
  foreign key ("companyId", "reviewerId") references members ("companyId", id),
  foreign key ("companyId", "workplaceId") references workplaces ("companyId", id)
);
create index on check_ins ("memberId", at, seq);

-- For the warnings.
create index on check_ins ("photoHash", "companyId");
create index on check_ins ("deviceId", at) where "deviceId" is not null;

-- For Approvals.
create index on check_ins ("companyId", at) where status in ('out_of_range', 'flagged');
create index on check_ins ("companyId", at) where "worthALook";

-- For reference photos, and for erasing old ones.
create index on check_ins ("memberId", "pickedAsReference" desc, seq) where "photoPath" is not null;
create index on check_ins ("companyId", "receivedAt") where "photoPath" is not null;
