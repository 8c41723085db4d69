import type { NotificationKind } from '@tam/core/notifications/kinds';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    kind: NotificationKind;
    refId: string | null;
    title: string;
    body: string;
    link: string;
    key: string | null;
    read: Generated<boolean>;
    at: Instant;
  };
  push_tokens: {
    token: string;
    memberId: string;
    sessionId: string;
  };
}
