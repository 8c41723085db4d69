import type { Feature } from '../../platform/feature';

export const sources: Feature = { handlers: [] };
