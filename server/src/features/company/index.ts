import type { Feature } from '../../platform/feature';

export const company: Feature = { handlers: [] };
