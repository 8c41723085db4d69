import { companyRoutes as routes } from '@tam/core/company/contract';
import { command, query, type Feature } from '../../platform/feature';
import { listAuditRecords } from './audit-log';
import { rotateInviteCode } from './invite-code';
import { loadCompany } from './load-company';
import { getMember, listMembers } from './members';
import { updateCompany } from './settings';
import { getTile } from './tiles';
import { updateMember } from './update-member';
import { createWorkplace, deleteWorkplace, listWorkplaces, updateWorkplace } from './workplaces';

const companyWide = { companyWide: true };

export const company: Feature = {
  handlers: [
    query(routes.getCompany, (read) => loadCompany(read, read.actor.role)),
    command(routes.updateCompany, updateCompany, companyWide),
    command(routes.rotateInviteCode, rotateInviteCode, companyWide),
    query(routes.listMembers, listMembers),
    query(routes.getMember, getMember),
    command(routes.updateMember, updateMember, companyWide),
    query(routes.listWorkplaces, listWorkplaces),
    command(routes.createWorkplace, createWorkplace, companyWide),
    command(routes.updateWorkplace, updateWorkplace, companyWide),
    command(routes.deleteWorkplace, deleteWorkplace, companyWide),
    query(routes.getTile, getTile),
    query(routes.listAuditRecords, listAuditRecords),
  ],
};
