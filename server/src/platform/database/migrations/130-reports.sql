-- Each member's attendance days, summed by month, so that a report reads one row a member.
-- The triggers below keep it equal to attendance_days, and nothing else writes it.
create table attendance_months (
  "companyId" uuid not null,
  month date not null,
  "memberId" uuid not null,
  "daysPresent" integer not null,
  "daysLate" integer not null,
  "daysAbsent" integer not null,
  "leaveDays" float8 not null,
  "workedMin" integer not null,
  primary key ("companyId", month, "memberId")
) with (fillfactor = 70);

create function sum_attendance_months() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    delete from attendance_months
    where ("companyId", month, "memberId") in (
      select "companyId", date_trunc('month', date)::date, "memberId" from touched
    );
  end if;

  insert into attendance_months
  select months.*, sums.*
  from (select distinct "companyId", date_trunc('month', date)::date as month, "memberId" from touched) as months,
    lateral (
      select
        count(*) filter (where status = 'present'),
        count(*) filter (where status = 'late'),
        count(*) filter (where status = 'absent'),
        sum("leaveDays"),
        sum("workedMin")
      from attendance_days
      where "memberId" = months."memberId"
        and date >= months.month and date < (months.month + interval '1 month')::date
      having count(*) > 0
    ) as sums
  on conflict ("companyId", month, "memberId") do update set
    "daysPresent" = excluded."daysPresent",
    "daysLate" = excluded."daysLate",
    "daysAbsent" = excluded."daysAbsent",
    "leaveDays" = excluded."leaveDays",
    "workedMin" = excluded."workedMin"
  where attendance_months <> excluded;
  return null;
end $$;

create trigger sum_inserted_days after insert on attendance_days
  referencing new table as touched execute function sum_attendance_months();
create trigger sum_updated_days after update on attendance_days
  referencing new table as touched execute function sum_attendance_months();
create trigger sum_deleted_days after delete on attendance_days
  referencing old table as touched execute function sum_attendance_months();
