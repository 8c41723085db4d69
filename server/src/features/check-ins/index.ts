import type { Feature } from '../../platform/feature';

export const checkIns: Feature = { handlers: [] };
