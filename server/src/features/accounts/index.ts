import { accountRoutes as routes, type ServerInfo } from '@tam/core/accounts/contract';
import type { Visit } from '../../platform/context';
import { command, open, query, type Feature } from '../../platform/feature';
import { changePassword } from './change-password';
import { getMe, updateMe } from './me';
import { forgetOldNetworks } from './networks';
import { register } from './register';
import { mailResetCode, requestResetCode } from './reset-mail';
import { issueResetCode, resetPassword } from './reset-password';
import { login, logout } from './sign-in';
import { forgetOldFailures } from './throttle';

const getServerInfo = ({ runtime: { settings, mail } }: Visit): Promise<ServerInfo> =>
  Promise.resolve({
    allowsNewCompanies: settings.ALLOW_NEW_COMPANIES,
    sendsMail: mail !== null,
    publicUrl: settings.PUBLIC_URL ?? null,
    mapAttribution: settings.TILE_ATTRIBUTION,
  });

export const accounts: Feature = {
  handlers: [
    open(routes.getServerInfo, getServerInfo),
    open(routes.register, register),
    open(routes.login, login),
    command(routes.logout, logout),
    query(routes.getMe, getMe),
    command(routes.updateMe, updateMe),
    query(routes.changePassword, changePassword),
    open(routes.requestResetCode, requestResetCode),
    command(routes.issueResetCode, issueResetCode, { secretAnswer: true }),
    open(routes.resetPassword, resetPassword),
  ],
  jobs: [mailResetCode],
  async tick(runtime) {
    await Promise.all([forgetOldFailures(runtime), forgetOldNetworks(runtime)]);
  },
};
