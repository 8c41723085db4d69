import { z } from 'zod';
import { colleague, company, member, workplace } from '../company/entities';
import * as input from '../contract/input';
import { routes } from '../contract/route';
import { schedule } from '../schedule/schedule';

const email = input
  .requiredText(254, 'Enter your e-mail address.')
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>".]+$/, 'Enter an e-mail address, such as name@example.com.');

const newPassword = input.verbatim(200).min(8, 'Use at least 8 characters.');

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

export const accountRoutes = routes({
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
      companyName: input.name.optional(),
      timezone: input.timezone.optional(),
      inviteCode: input.requiredText(40, 'Enter the invite code.').toUpperCase().optional(),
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
    body: z.object({ email, password: input.verbatim(200).min(1, 'Enter your password.') }),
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
});
