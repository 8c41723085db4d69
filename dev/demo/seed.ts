import { contract } from '@tam/core/contract';
import { properZoneName } from '@tam/core/time/zones';
import { sql } from 'kysely';
import type { DevServer } from '../server/create-dev-server';
import { DEMO_SIGN_INS } from './cast';
import { foundCompany, HISTORY_DAYS } from './company';
import { scriptLeave, scriptReviews } from './reviews';
import { scriptSharedWork } from './shared-work';
import { createStage } from './stage';
import { scriptWorkingDays } from './working-days';

export { DEMO_PASSWORD, DEMO_SIGN_INS } from './cast';

const hostZone = (): string =>
  properZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';

/**
 * Makes the demo company, unless it is there, with a month of history up to the clock's present. All of it
 * goes through the product's own routes, so it is what a real company would have after that month.
 * Its people get their e-mail addresses last, so a run that is cut short is simply made again.
 */
export async function seedDemo(server: DevServer, timezone = hostZone()): Promise<void> {
  const { clock, runtime } = server;
  const owner = runtime.db.selectFrom('accounts').select('email').where('email', '=', DEMO_SIGN_INS.admin);
  if (await owner.executeTakeFirst()) return;

  const stage = createStage(server, timezone);
  const { stoppedAt } = clock;
  try {
    clock.stoppedAt = stage.moment(-HISTORY_DAYS - 1, '15:00');
    const staff = await foundCompany(stage);
    for (const player of Object.values(staff)) {
      scriptWorkingDays(stage, player);
      stage.at(stage.moment(-1, '12:00'), () => player.call(contract.markAllRead, {}));
    }
    scriptSharedWork(stage, staff);
    scriptLeave(stage, staff);
    scriptReviews(stage, staff);
    // The tick catches up on whatever it has missed, so one each evening is enough.
    for (let days = -HISTORY_DAYS; days <= 0; days++) stage.at(stage.moment(days, '19:30'), server.tick);
    await stage.play();
  } finally {
    clock.stoppedAt = stoppedAt;
  }
  await server.tick();
  await runtime.db
    .updateTable('accounts')
    .set({ email: sql`replace(email, ${stage.draftPrefix}, '')` })
    .where('email', 'like', `${stage.draftPrefix}%`)
    .execute();
}
