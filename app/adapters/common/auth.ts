import { accountRoutes, type SignedIn } from '@tam/core/accounts/contract';
import type { Problem } from '@tam/core/contract/problem';
import type { AuthService, ServerAddress } from '../../src/ports/auth';
import type { KeyValueStore } from '../../src/ports/storage';
import { createApi } from '../../src/sync/api';
import { shelfOf } from '../../src/sync/shelf';

export type Secrets = Pick<KeyValueStore, 'getString' | 'set'>;

/** Signs in against the company's server, and keeps the token in `secrets`. */
export function serverAuth(server: ServerAddress, secrets: Secrets, values: KeyValueStore): AuthService {
  const url = (): string => server.get() ?? '';
  /** The server's address for each token that was signed out here and is not yet ended there. */
  const signedOut = shelfOf<string>(values, 'signed-out ');

  async function endSignedOutTokens(): Promise<void> {
    for (const token of signedOut.keys()) {
      const hasEnded = await createApi({ url: signedOut.get(token) ?? '', token })(
        accountRoutes.logout,
        {},
      ).then(
        () => true,
        (problem: Problem) => problem.status === 401,
      );
      if (hasEnded) signedOut.remove(token);
    }
  }

  function keep({ token, member }: SignedIn): string {
    secrets.set('token', token);
    void endSignedOutTokens();
    return member.id;
  }

  void endSignedOutTokens();
  return {
    signIn: async (credentials) => keep(await createApi({ url: url() })(accountRoutes.login, credentials)),
    register: async (registration) =>
      keep(await createApi({ url: url() })(accountRoutes.register, registration)),
    getToken: () => secrets.getString('token') || null,
    signOut() {
      const token = secrets.getString('token');
      if (token) signedOut.set(token, url());
      secrets.set('token', '');
      return endSignedOutTokens();
    },
  };
}
