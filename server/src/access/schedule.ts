import { notAllowed } from '@tam/core/contract/problem';
import { canRoster } from '@tam/core/schedule/roster';
import type { Actor } from '../platform/context';
import type { Person } from './people';

export function assertCanRoster(actor: Actor, person: Person): void {
  if (!canRoster(actor, person)) throw notAllowed();
}
