import type { Feature } from '../../platform/feature';

export const daily: Feature = { handlers: [] };
