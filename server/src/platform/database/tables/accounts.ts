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
  reset_codes: {
    authUid: string;
    digest: string;
    expiresAt: Instant;
    tries: number;
  };
  failed_attempts: {
    key: string;
    since: Instant;
    count: number;
  };
  known_networks: {
    network: string;
    companyId: string;
    lastUsedAt: Instant;
  };
}
