-- A database made with the C locale sorts by byte, which puts Đỗ Hà after Zoe.
-- On a PostgreSQL without ICU, the database's own order stays.
do $$
begin
  alter table members alter name type text collate "und-x-icu";
  alter table projects alter name type text collate "und-x-icu";
  alter table processes alter name type text collate "und-x-icu";
exception when undefined_object then null;
end $$;
