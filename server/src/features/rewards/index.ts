import type { Feature } from '../../platform/feature';

export const rewards: Feature = { handlers: [] };
