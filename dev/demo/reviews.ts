import { contract } from '@tam/core/contract';
import { addDays, earliest } from '@tam/core/time/dates';
import { addMinutes, type Instant } from '@tam/core/time/instants';
import { instantAt } from '@tam/core/time/zones';
import { workDate, type Player, type Staff } from './company';
import type { Stage } from './stage';
import { hoursOf } from './working-days';

// What people ask of their reviewers. Some of it is decided, and some still waits in Approvals.

export function scriptLeave(stage: Stage, staff: Staff): void {
  const { olga, max, anna, nadia } = staff;
  for (const player of Object.values(staff)) {
    for (const { number, date } of player.workDays) {
      const incident = player.incidents[number];
      if (incident !== 'annual leave' && incident !== 'sick') continue;
      const request =
        incident === 'sick'
          ? ({ type: 'sick', reason: 'Fever' } as const)
          : ({ type: 'annual', reason: 'Family visit' } as const);
      const askedOn = incident === 'sick' ? date : addDays(earliest(date, stage.today), -2);
      stage.at(instantAt(askedOn, '09:20', stage.timezone), async () => {
        const { id } = await player.call(contract.requestLeave, { ...request, start: date, end: date });
        await (player.role === 'employee' ? max : olga).call(contract.decideLeave, {
          id,
          status: 'approved',
        });
      });
    }
  }

  const ask = (player: Player, first: number, last: number, reason: string): Promise<unknown> =>
    player.call(contract.requestLeave, {
      type: 'annual',
      start: workDate(player, first),
      end: workDate(player, last),
      reason,
    });
  stage.at(stage.moment(-2, '13:10'), () => ask(nadia, 6, 8, 'My sister’s wedding'));
  stage.at(stage.moment(-1, '12:40'), () => ask(anna, 12, 14, 'A few days at the coast'));
  stage.at(stage.moment(-1, '15:05'), () => ask(max, 16, 17, 'Moving house'));
}

async function recordIdOf(player: Player, dayNumber: number): Promise<string> {
  const { items } = await player.call(contract.listDisciplineRecords, {});
  const record = items.find(({ date }) => date === workDate(player, dayNumber));
  if (!record) throw new Error(`${player.name} has no record on working day ${dayNumber}.`);
  return record.id;
}

export function scriptReviews(stage: Stage, { olga, max, anna, nadia, priya }: Staff): void {
  const noonOf = (player: Player, number: number): Instant =>
    instantAt(workDate(player, number), '12:15', stage.timezone);

  stage.at(noonOf(anna, -5), async () => {
    const reason = 'You fetched the butter on your way in, as I asked';
    await max.call(contract.voidDisciplineRecord, { id: await recordIdOf(anna, -6), reason });
  });
  stage.at(noonOf(priya, -5), () =>
    max.call(contract.excuseDay, {
      memberId: priya.id,
      date: workDate(priya, -6),
      reason: 'Power cut at the station',
    }),
  );
  stage.at(noonOf(anna, -3), async () => {
    await max.call(contract.giveBonus, { memberId: anna.id, points: 5, reason: 'Rescued the wedding order' });
    await olga.call(contract.giveBonus, { memberId: max.id, points: 5, reason: 'A spotless inspection' });
  });
  stage.at(noonOf(priya, -1), async () => {
    const reason = 'I was there on time, but station security had not unlocked the kiosk';
    await priya.call(contract.createDispute, { recordId: await recordIdOf(priya, -3), reason });
  });
  stage.at(noonOf(nadia, -2), () => {
    const date = workDate(nadia, -4);
    const { start, end } = hoursOf(stage, nadia, date);
    const periods = [{ in: start, out: addMinutes(end, 25) }];
    return nadia.call(contract.createCorrection, {
      date,
      periods,
      reason: 'My phone was flat by the morning',
    });
  });
}
