import { z } from 'zod';
import { colleague, company, member, workplace } from '../company/entities';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { schedule } from '../schedule/schedule';
import { email, inviteCode, newPassword, password, resetCode } from './input';

const signedIn = z.object({ token: z.string(), member, company });
export type SignedIn = z.infer<typeof signedIn>;

const me = z.object({
  member,
  company,
  colleagues: z.array(colleague),
  workplaces: z.array(workplace),
  schedule,
});
export type Me = z.infer<typeof me>;

const serverInfo = z.object({
  allowsNewCompanies: z.boolean(),
  sendsMail: z.boolean(),
  /** The address to hand out in invites, where the operator has set one. */
  publicUrl: z.string().nullable(),
  mapAttribution: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfo>;

const issuedCode = z.object({ code: z.string(), expiresAt: output.instant });
export type IssuedCode = z.infer<typeof issuedCode>;

export const accountRoutes = routes({
  getServerInfo: {
    method: 'GET',
    path: '/auth/server',
    summary: 'What this server offers',
    role: 'public',
    topics: [],
    output: serverInfo,
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create a company, or join one by its invite code',
    role: 'public',
    topics: [],
    body: z.object({
      email,
      password: newPassword,
      name: input.name,
      companyName: input.text(100).nullish(),
      timezone: input.timezone.nullish(),
      inviteCode: inviteCode.nullish(),
    }),
    output: signedIn,
    status: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    role: 'public',
    topics: [],
    body: z.object({ email, password }),
    output: signedIn,
  },
  logout: { method: 'POST', path: '/auth/logout', summary: 'End this token', role: 'employee', topics: [] },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The caller, their company, and what else is needed offline and changes slowly',
    role: 'employee',
    topics: ['company', 'schedule'],
    output: me,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's name",
    role: 'employee',
    topics: ['company'],
    body: z.object({ name: input.name }),
    output: member,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: "Change the caller's password, which ends their other tokens",
    role: 'employee',
    topics: [],
    body: z.object({ currentPassword: password, password: newPassword }),
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Mail a reset code. The answer is the same whether or not the address has an account',
    role: 'public',
    topics: [],
    body: z.object({ email }),
  },
  issueResetCode: {
    method: 'POST',
    path: '/members/:id/reset-code',
    summary: 'Issue a reset code to hand to a member',
    role: 'admin',
    topics: [],
    output: issuedCode,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: "Set a new password by a reset code, which ends all of the account's tokens",
    role: 'public',
    topics: [],
    body: z.object({ email, code: resetCode, password: newPassword }),
  },
});
