import { sql } from 'kysely';
import { readWorkbook } from '../api/sheets';
import type { Company } from './company';
import { CIRCLE, MEMBERS, type Caller } from './who';
import type { World } from './world';

const MANAGER_OF = { owner: 'manager', manager: 'otherManager', colleague: 'otherManager' };

/** Colleagues see each other's name and place in the company, and that someone is off, never why. */
const OPEN_FIELDS = [
  ...['id', 'memberId', 'name', 'role', 'managerId', 'active'],
  ...['date', 'dates', 'part', 'start', 'end', 'halfStart', 'halfEnd'],
];

/** Every row of the database, so that a new table is covered without being named here. */
async function storedRows({ server: { db } }: World): Promise<Record<string, string>[]> {
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const selects = tables.map(({ name }) => sql`select to_jsonb(t) as row from ${sql.table(name)} t`);
  const { rows } = await sql<{ row: never }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map(({ row }) => row);
}

/** Who may know that a stored row exists. */
function readersOf(row: Record<string, string>, company: Company): readonly Caller[] {
  const callerWith = (id: string) => MEMBERS.filter((caller) => company[caller].id === id);
  const circleOf = (id: string): Caller[] => [
    'admin',
    ...callerWith(id).flatMap((caller) => [caller, MANAGER_OF[caller]]),
  ];
  const isNotification = 'read' in row;
  if (isNotification) return callerWith(row.memberId);
  if (row.source === 'personal') return [...callerWith(row.creatorId), ...circleOf(row.assigneeId)];
  return row.memberId ? circleOf(row.memberId) : MEMBERS;
}

function objectsIn(value: unknown): Record<string, unknown>[] {
  if (typeof value !== 'object' || value === null) return [];
  return [value as Record<string, unknown>, ...Object.values(value).flatMap(objectsIn)];
}

/** Gives a function that lists what an answer or a hint holds that its reader may not know. */
export async function leakFinder(world: World) {
  const { ours, theirs } = world;
  const secrets = new Map<string, { what: string; readers: readonly Caller[] }>();
  const keep = (company: Company, text: string, what: string, readers: readonly Caller[]) =>
    secrets.set(text, { what, readers: company === ours ? readers : ['outsider'] });

  for (const row of await storedRows(world)) {
    const company = [ours, theirs].find(({ id }) => id === (row.companyId ?? row.id));
    if (company && row.id) keep(company, row.id, JSON.stringify(row), readersOf(row, ours));
    if (row.passwordHash) secrets.set(row.passwordHash, { what: 'a password hash', readers: [] });
  }
  for (const company of [ours, theirs]) {
    keep(company, company.secret, 'a private text', CIRCLE);
    keep(company, company.owner.email, 'an e-mail address', CIRCLE);
    keep(company, company.ownerName, 'a name', MEMBERS);
    keep(company, company.inviteCode, 'the invite code', ['admin']);
    secrets.set(company.owner.token, { what: 'a token', readers: [] });
  }

  return (reader: Caller, content: unknown) => {
    const text = JSON.stringify(content);
    const leaks = [...secrets]
      .filter(([secret, { readers }]) => !readers.includes(reader) && text.includes(secret))
      .map(([, { what }]) => what);
    if (CIRCLE.some((caller) => caller === reader)) return leaks;

    // An export has no fields to check: a line with the owner's name holds their figures.
    if (typeof content === 'string' && content.includes(ours.ownerName)) leaks.push("the owner's line");
    const fields = objectsIn(content)
      .filter(({ id, memberId }) => (memberId ?? id) === ours.owner.id)
      .flatMap((about) =>
        Object.keys(about).filter((key) => about[key] !== null && !OPEN_FIELDS.includes(key)),
      );
    return [...leaks, ...fields.map((field) => `the owner's ${field}`)];
  };
}

export async function contentOf(answer: Awaited<ReturnType<World['call']>>): Promise<unknown> {
  const type = String(answer.headers['content-type']);
  if (type.includes('json')) return answer.json();
  return type.includes('spreadsheet') ? readWorkbook(answer.rawPayload) : answer.body;
}
