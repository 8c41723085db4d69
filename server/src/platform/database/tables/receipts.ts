import type { Instant } from '@tam/core/time/instants';

export interface ReceiptTables {
  receipts: {
    memberId: string;
    key: string;
    fingerprint: string;
    answer: string | null;
    at: Instant;
  };
}
