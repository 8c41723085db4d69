import type { LateSync } from './entities';

/** "plan", "report" or "plan and report". */
export const waitedInWords = (sync: Pick<LateSync, 'plan' | 'report'>): string =>
  (['plan', 'report'] as const).filter((kind) => sync[kind]).join(' and ');
