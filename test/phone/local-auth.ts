import { Problem } from '@tam/core/contract/problem';
import { createMMKV } from 'react-native-mmkv';
import type { AuthService } from '../../app/src/ports/auth';
import { shelfOf } from '../../app/src/sync/shelf';

interface Member {
  id: string;
  token: string;
}

/** An AuthService that keeps its accounts in MMKV and asks no server. Each new account stands for `member`. */
export function localAuth({ id, token }: Member): AuthService {
  const store = createMMKV({ id: 'local-auth' });
  const accounts = shelfOf<Member & { password: string }>(store, 'account ');

  async function signIn({ email, password }) {
    const account = accounts.get(email.toLowerCase());
    if (account?.password !== password)
      throw new Problem(401, 'wrong_credentials', 'The e-mail address or password is wrong.');
    store.set('token', account.token);
    return account.id;
  }

  return {
    signIn,
    async register({ email, password }) {
      if (accounts.get(email.toLowerCase()))
        throw new Problem(409, 'email_taken', 'This e-mail address already has an account.');
      accounts.set(email.toLowerCase(), { id, token, password });
      return signIn({ email, password });
    },
    getToken: () => store.getString('token') ?? null,
    signOut: async () => void store.remove('token'),
  };
}
