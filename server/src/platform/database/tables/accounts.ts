import type { Instant } from '@tam/core/time/instants';

export interface AccountTables {
  accounts: {
    authUid: string;
    email: string;
    passwordHash: string;
  };
  sessions: {
    id: string;
    memberId: string;
    lastUsedAt: Instant;
  };
}
