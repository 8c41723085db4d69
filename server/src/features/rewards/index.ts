import { rewardRoutes as routes } from '@tam/core/rewards/contract';
import { command, query, type Feature } from '../../platform/feature';
import { createDispute, decideDispute } from './disputes';
import { excuseDay } from './excuse';
import { listDisciplineRecords, voidDisciplineRecord } from './records';
import { getStanding, giveBonus, listRewards } from './rewards';

export const rewards: Feature = {
  handlers: [
    query(routes.getStanding, getStanding),
    query(routes.listRewards, listRewards),
    command(routes.giveBonus, giveBonus),
    query(routes.listDisciplineRecords, listDisciplineRecords),
    command(routes.voidDisciplineRecord, voidDisciplineRecord),
    command(routes.excuseDay, excuseDay),
    command(routes.createDispute, createDispute),
    command(routes.decideDispute, decideDispute),
  ],
};
