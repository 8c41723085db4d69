import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { disciplineRecord, dispute, excusedDay, reward, standing } from './entities';

const ofMember = z.object({ memberId: input.id.optional() });

export const rewardRoutes = routes({
  getStanding: {
    method: 'GET',
    path: '/standing',
    summary: "A member's points and streaks",
    role: 'employee',
    topics: ['rewards', 'company'],
    query: ofMember,
    output: standing,
  },
  listRewards: {
    method: 'GET',
    path: '/rewards',
    summary: "A member's badges and bonuses, newest first",
    role: 'employee',
    topics: ['rewards'],
    query: ofMember.extend(input.paging),
    output: output.page(reward),
  },
  giveBonus: {
    method: 'POST',
    path: '/rewards',
    summary: 'Give a member bonus points',
    role: 'manager',
    topics: ['rewards'],
    body: z.object({
      id: input.id.nullish(),
      memberId: input.id,
      points: input.integer(1, 1000),
      reason: input.reason,
    }),
    output: reward,
    status: 201,
  },
  listDisciplineRecords: {
    method: 'GET',
    path: '/discipline-records',
    summary: "A member's discipline records, void ones too, newest first",
    role: 'employee',
    topics: ['rewards'],
    query: ofMember.extend(input.paging),
    output: output.page(disciplineRecord),
  },
  voidDisciplineRecord: {
    method: 'POST',
    path: '/discipline-records/:id/void',
    summary: 'Void a record, which gives its points back',
    role: 'manager',
    topics: ['rewards', 'attendance', 'reports'],
    body: z.object({ reason: input.reason }),
    output: disciplineRecord,
  },
  excuseDay: {
    method: 'PUT',
    path: '/excused-days/:date',
    summary: "Excuse a member's day: its records are voided, and the streak skips it",
    role: 'manager',
    topics: ['rewards', 'daily', 'attendance', 'reports'],
    body: z.object({ memberId: input.id, reason: input.reason }),
    output: excusedDay,
  },
  createDispute: {
    method: 'POST',
    path: '/disputes',
    summary: "Tell one's reviewers that a record is wrong",
    role: 'employee',
    topics: ['rewards'],
    body: z.object({ id: input.id.nullish(), recordId: input.id, reason: input.reason }),
    output: dispute,
    status: 201,
  },
  decideDispute: {
    method: 'POST',
    path: '/disputes/:id/decision',
    summary: 'Answer a dispute in writing. Approving it voids the record',
    role: 'manager',
    topics: ['rewards', 'attendance', 'reports'],
    body: z.object({
      status: input.decision.shape.status,
      reason: input.requiredText(500, 'Write an answer.'),
    }),
    output: dispute,
  },
});
