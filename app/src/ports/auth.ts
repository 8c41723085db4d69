import type { accountRoutes } from '@tam/core/accounts/contract';
import type { RequestOf } from '@tam/core/contract/route';

export interface AuthService {
  /** Both keep the token and give the member's id, or throw a Problem. */
  signIn(credentials: RequestOf<typeof accountRoutes.login>): Promise<string>;
  register(registration: RequestOf<typeof accountRoutes.register>): Promise<string>;
  getToken(): string | null;
  /** Forgets the token at once, and ends it on the server when that can be reached. */
  signOut(): Promise<void>;
}

/** Where the company's server is, with no slash at the end. */
export interface ServerAddress {
  get(): string | null;
  /** Absent in a browser, whose server is the one that served the app. */
  set?: (url: string) => void;
}
