import { contract } from '@tam/core/contract';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import { addMinutes, DAY_MIN, type Instant } from '@tam/core/time/instants';
import { instantAt } from '@tam/core/time/zones';
import { SHIFTS, WORKPLACES, type Incident } from './cast';
import { HISTORY_DAYS, type Player } from './company';
import { drawPortrait } from './portrait';
import type { Stage } from './stage';

const AWAY: (Incident | undefined)[] = ['annual leave', 'sick', 'absent'];

interface Hours {
  start: Instant;
  end: Instant;
}

interface Day extends Hours {
  date: LocalDate;
  incident?: Incident;
  /** Differs from day to day and from person to person, so that times and chores do too. */
  variety: number;
}

export function hoursOf({ timezone }: Stage, player: Player, date: LocalDate): Hours {
  const { start, end } = SHIFTS[player.shift];
  return {
    start: instantAt(date, start, timezone),
    end: instantAt(addDays(date, end < start ? 1 : 0), end, timezone),
  };
}

async function checkIn(player: Player, type: 'in' | 'out', pose: number, incident?: Incident): Promise<void> {
  const { lat, lng } = WORKPLACES[player.workplace];
  const isAway = incident === 'out of range';
  await player.call(contract.createCheckIn, {
    type,
    lat: lat + (isAway ? 0.0075 : 0.00004 * (3 + (pose % 9))),
    lng,
    accuracyM: incident === 'weak GPS' ? 180 : 8 + (pose % 15),
    mockLocation: false,
    client: 'phone',
    deviceId: `${incident === 'other phone' ? 'spare' : 'own'}-${player.id}`,
    note: isAway ? 'Started at Hotel Linde with the breakfast order' : undefined,
    photo: await drawPortrait(player.looks, pose),
  });
}

function attend(stage: Stage, player: Player, { start, end, incident, variety }: Day): void {
  const arrival = incident === 'late' ? 14 + (variety % 9) : -2 - ((variety * 5) % 9);
  stage.at(addMinutes(start, arrival), () => checkIn(player, 'in', 2 * variety, incident));
  if (incident === 'no clock-out') return;
  stage.at(addMinutes(end, 1 + ((variety * 7) % 19)), () => checkIn(player, 'out', 2 * variety + 1));
}

function planAndReport(stage: Stage, { call, chores }: Player, day: Day): void {
  const { date, start, end, incident, variety } = day;
  const taskIds: string[] = [];
  stage.at(addMinutes(start, incident === 'late plan' ? 52 : incident === 'late' ? 26 : 6), async () => {
    const turn = (2 * variety) % chores.length;
    for (const title of [...chores, ...chores].slice(turn, turn + 2)) {
      taskIds.push((await call(contract.createTask, { title, dueDate: date })).id);
    }
    await call(contract.submitPlan, { date, taskIds });
  });
  const tick = (index: number) => () =>
    Promise.all(taskIds.slice(index, index + 1).map((id) => call(contract.moveTask, { id, to: 'done' })));
  if (date === stage.today || incident === 'no report') {
    stage.at(addMinutes(start, 100), tick(0));
    stage.at(addMinutes(end, -60), tick(1));
  }
  if (incident === 'unfinished task') stage.at(addMinutes(start, DAY_MIN), tick(1));

  // A report that can still be on time is left for whoever tries the demo.
  if (incident === 'no report' || stage.present < addMinutes(end, 60)) return;
  const writtenAt = addMinutes(end, -4);
  stage.at(addMinutes(writtenAt, incident === 'report stuck offline' ? 95 : 0), () => {
    const items = taskIds.map((taskId, index) =>
      incident === 'unfinished task' && index > 0
        ? { taskId, done: false, note: 'The lunch rush ran long' }
        : { taskId, done: true },
    );
    return call(contract.submitReport, { date, items }, writtenAt);
  });
}

/** Each shift of one person: in, plan, report, out. */
export function scriptWorkingDays(stage: Stage, player: Player): void {
  for (const { number, date } of player.workDays) {
    const incident = player.incidents[number];
    if (date > stage.today || AWAY.includes(incident)) continue;
    const variety = HISTORY_DAYS + number + player.email.length;
    const day = { ...hoursOf(stage, player, date), date, incident, variety };
    attend(stage, player, day);
    if (player.chores.length > 0) planAndReport(stage, player, day);
  }
}
