import { contract } from '@tam/core/contract';
import { addDays, datesIn, weekdayOf, type LocalDate } from '@tam/core/time/dates';
import { CAST, DEMO_PASSWORD, SHIFTS, WORKPLACES, type Character } from './cast';
import type { Call, Stage } from './stage';

export const HISTORY_DAYS = 30;

export interface Player extends Character {
  id: string;
  call: Call;
  /** Their working days, numbered as a character's incidents are. */
  workDays: { number: number; date: LocalDate }[];
}
export type Staff = Record<keyof typeof CAST, Player>;

export function workDate({ name, workDays }: Player, number: number): LocalDate {
  const day = workDays.find((each) => each.number === number);
  if (!day) throw new Error(`${name} has no working day ${number}.`);
  return day.date;
}

/** The bakery's week is chosen so that today is a working day, and there is something to try. */
function weekdaysOf(shift: Character['shift'], today: LocalDate): number[] {
  const open = weekdayOf(today) <= 5 ? [1, 2, 3, 4, 5] : [3, 4, 5, 6, 7];
  return shift === 'kiosk' ? open.slice(2) : open;
}

const holidaysAround = (today: LocalDate): { date: LocalDate; name: string }[] => [
  { date: addDays(today, -21), name: 'Town festival' },
  { date: addDays(today, 14), name: 'Bakery anniversary' },
];

function workDaysOf({ shift }: Character, today: LocalDate): Player['workDays'] {
  const dates = datesIn({ from: addDays(today, -HISTORY_DAYS), to: addDays(today, HISTORY_DAYS) }).filter(
    (date) =>
      weekdaysOf(shift, today).includes(weekdayOf(date)) &&
      !holidaysAround(today).some((holiday) => holiday.date === date),
  );
  const past = dates.filter((date) => date < today).length;
  return dates.map((date, index) => ({ date, number: index - past }));
}

async function register(stage: Stage, character: Character, how: object): Promise<Player> {
  const { name, email } = character;
  const { token, member } = await stage.callerFor()(contract.register, {
    name,
    email: stage.draftPrefix + email,
    password: DEMO_PASSWORD,
    ...how,
  });
  return {
    ...character,
    id: member.id,
    call: stage.callerFor(token),
    workDays: workDaysOf(character, stage.today),
  };
}

/** Registers everyone, and sets the company up as its owner would. */
export async function foundCompany(stage: Stage): Promise<Staff> {
  const { timezone, today } = stage;
  const startDate = addDays(today, -HISTORY_DAYS);
  const olga = await register(stage, CAST.olga, { companyName: 'Mill Street Bakery', timezone });
  const { inviteCode } = await olga.call(contract.updateCompany, {
    leaveDaysPerYear: 24,
    overtimeWeeklyMin: 38 * 60,
  });
  const join = (character: Character): Promise<Player> => register(stage, character, { inviteCode });
  const [max, anna, nadia, tomasz, priya] = await Promise.all([
    join(CAST.max),
    join(CAST.anna),
    join(CAST.nadia),
    join(CAST.tomasz),
    join(CAST.priya),
  ]);
  const staff = { olga, max, anna, nadia, tomasz, priya };

  const managerIds = { admin: null, manager: olga.id, employee: max.id };
  for (const { id, role, chores } of Object.values(staff)) {
    await olga.call(contract.updateMember, {
      id,
      role,
      managerId: managerIds[role],
      plansDaily: chores.length > 0,
      startDate,
    });
  }
  for (const workplace of Object.values(WORKPLACES)) await olga.call(contract.createWorkplace, workplace);
  await olga.call(contract.importHolidays, { holidays: holidaysAround(today) });
  for (const key of Object.keys(SHIFTS) as Character['shift'][]) {
    const shift = await olga.call(contract.createShift, { ...SHIFTS[key], weekdays: weekdaysOf(key, today) });
    for (const { id: memberId } of Object.values(staff).filter((player) => player.shift === key)) {
      await olga.call(contract.createShiftAssignment, { memberId, shiftId: shift.id, from: startDate });
    }
  }
  return staff;
}
