import { accountRoutes as routes } from '@tam/core/accounts/contract';
import { command, open, query, type Feature } from '../../platform/feature';
import { getMe } from './me';
import { register } from './register';
import { login, logout } from './sign-in';

export const accounts: Feature = {
  handlers: [
    open(routes.register, register),
    open(routes.login, login),
    command(routes.logout, logout),
    query(routes.getMe, getMe),
  ],
};
