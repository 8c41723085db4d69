import type { Feature } from '../../platform/feature';

export const today: Feature = { handlers: [] };
