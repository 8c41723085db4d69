import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { auditKind, auditRecord } from './audit';
import { company, listedMember, workplace } from './entities';
import { ROLES } from './roles';
import { companySettings } from './settings';

export const DEFAULT_RADIUS_M = 100;
export const MAX_ZOOM = 19;

const tileNumber = z.string().regex(/^\d{1,6}$/, 'Must be a whole number of at most 6 digits.');

const memberTerms = z.object({
  name: input.name,
  role: z.enum(ROLES, 'Pick employee, manager or admin.'),
  managerId: input.id.nullable(),
  active: z.boolean(),
  clocksIn: z.boolean(),
  plansDaily: z.boolean(),
  startDate: input.date,
  endDate: input.date.nullable(),
});

export const workplaceTerms = z.object({
  name: input.name,
  lat: input.number(-90, 90),
  lng: input.number(-180, 180),
  radiusM: input.integer(1, 100_000),
});

export const companyRoutes = routes({
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: "The caller's company, with its latest settings",
    role: 'employee',
    topics: ['company'],
    output: company,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Change settings. Those that judge a day apply from tomorrow',
    role: 'admin',
    topics: ['company', 'schedule', 'leave'],
    body: companySettings.partial(),
    output: company,
  },
  rotateInviteCode: {
    method: 'POST',
    path: '/company/invite-code',
    summary: 'Replace the invite code, so that the old one lets nobody in',
    role: 'admin',
    topics: ['company'],
    output: company,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'The members by name, in full for the caller and those whom they review',
    role: 'employee',
    topics: ['company', 'rewards'],
    query: z.object(input.paging),
    output: output.page(listedMember),
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: 'One member, in full for themselves and their reviewers',
    role: 'employee',
    topics: ['company', 'rewards'],
    output: listedMember,
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role, manager, duties or dates, or deactivate them",
    role: 'admin',
    topics: ['company', 'schedule'],
    body: memberTerms.partial(),
    output: listedMember,
  },
  listWorkplaces: {
    method: 'GET',
    path: '/workplaces',
    summary: 'The workplaces, oldest first',
    role: 'employee',
    topics: ['company'],
    query: z.object(input.paging),
    output: output.page(workplace),
  },
  createWorkplace: {
    method: 'POST',
    path: '/workplaces',
    summary: 'Add a workplace',
    role: 'admin',
    topics: ['company'],
    body: workplaceTerms.extend({ id: input.id.nullish(), radiusM: workplaceTerms.shape.radiusM.nullish() }),
    output: workplace,
    status: 201,
  },
  updateWorkplace: {
    method: 'PATCH',
    path: '/workplaces/:id',
    summary: 'Change a workplace. Earlier check-ins keep their verdicts',
    role: 'admin',
    topics: ['company'],
    body: workplaceTerms.partial(),
    output: workplace,
  },
  deleteWorkplace: {
    method: 'DELETE',
    path: '/workplaces/:id',
    summary: 'Remove a workplace. Earlier check-ins keep its name',
    role: 'admin',
    topics: ['company'],
  },
  getTile: {
    method: 'GET',
    path: '/tiles/:z/:x/:y',
    summary: "A map tile, relayed from the tile server in this server's settings",
    role: 'admin',
    topics: [],
    params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
    file: 'image/png',
  },
  listAuditRecords: {
    method: 'GET',
    path: '/audit-log',
    summary: 'Who changed what, newest first',
    role: 'admin',
    topics: ['company', 'schedule', 'attendance', 'leave', 'rewards', 'check-ins', 'daily'],
    query: z.object({ ...input.paging, kind: auditKind.optional(), memberId: input.id.optional() }),
    output: output.page(auditRecord),
  },
});
