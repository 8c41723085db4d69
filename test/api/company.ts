import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { callerOf } from './caller';

export const PASSWORD = 'rye and sourdough at five';
export const MILL_STREET = { name: 'Mill Street', lat: 52.52, lng: 13.405, radiusM: 100 };

async function register(url: string, name: string, how: object) {
  const email = `${randomUUID()}@example.com`;
  const { token, member, company } = await callerOf(url).post('/auth/register', {
    email,
    password: PASSWORD,
    name,
    ...how,
  });
  return { ...callerOf(url, token), id: member.id as string, name, email, token: token as string, company };
}

export type TestMember = Awaited<ReturnType<typeof register>>;

/** A new company with only its admin. `join` adds a member, and applies any `changes` to them. */
export async function createCompany({ url }: { url: string }, timezone = 'Europe/Berlin') {
  const admin = await register(url, 'Olga Owner', { companyName: 'Mill Street Bakery', timezone });
  async function join(name: string, changes?: object) {
    const { inviteCode } = (await admin.get('/me')).company;
    const member = await register(url, name, { inviteCode });
    if (changes) await admin.patch(`/members/${member.id}`, changes);
    return member;
  }
  return { admin, join };
}

/** A company with an admin, a manager, that manager's employee, and a colleague who has no manager. */
export async function createTeam(server: { url: string }, timezone?: string) {
  const { admin, join } = await createCompany(server, timezone);
  const manager = await join('Max Manager', { role: 'manager' });
  const employee = await join('Anna Baker', { managerId: manager.id });
  return { admin, manager, employee, colleague: await join('Carl Cook'), join };
}

/** That team with a workplace, a shift from Monday to Friday, 09:00 to 17:00, and reports due by 18:00. */
export async function createOffice(server: { url: string }, timezone?: string) {
  const team = await createTeam(server, timezone);
  await team.admin.patch('/company', { reportDeadline: '18:00' });
  const workplace = await team.admin.post('/workplaces', MILL_STREET);
  const shift = await team.admin.post('/shifts', {
    name: 'Day',
    start: '09:00',
    end: '17:00',
    weekdays: [1, 2, 3, 4, 5],
  });
  return { ...team, workplace, shift };
}

/** The point this many metres north of Mill Street. */
export const metresAway = (metres: number) => ({
  lat: MILL_STREET.lat + metres / 111_195,
  lng: MILL_STREET.lng,
});

/** A small JPEG, in base64, unlike any other. */
export async function newPhoto() {
  const image = sharp(randomBytes(48 * 64 * 3), { raw: { width: 48, height: 64, channels: 3 } });
  return (await image.jpeg().toBuffer()).toString('base64');
}

/** Clocks in or out 40 m from Mill Street, now. */
export async function clock(
  member: TestMember,
  type: 'in' | 'out',
  changes?: object,
  headers?: Record<string, string>,
) {
  const reading = { ...metresAway(40), accuracyM: 20, mockLocation: false };
  return member.post('/check-ins', { type, ...reading, photo: await newPhoto(), ...changes }, headers);
}
