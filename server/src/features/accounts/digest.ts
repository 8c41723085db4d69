import { createHmac } from 'node:crypto';
import type { Settings } from '../../platform/settings';

/** Keyed, because codes and addresses are few enough to be guessed from a plain hash in a stolen database. */
export const digest = ({ SESSION_SECRET }: Settings, text: string): string =>
  createHmac('sha256', SESSION_SECRET).update(text).digest('base64url');
