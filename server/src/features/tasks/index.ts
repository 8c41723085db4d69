import type { Feature } from '../../platform/feature';

export const tasks: Feature = { handlers: [] };
