import type { Location } from '../../src/ports/location';

export const deviceLocation: Location = { read: () => Promise.resolve('unavailable') };
