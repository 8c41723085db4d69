import type { Input } from './fields';

const REVIEWERS = ['manager', 'admin'] as const;
export const CIRCLE = ['owner', ...REVIEWERS] as const;
export const MEMBERS = [...CIRCLE, 'colleague', 'otherManager'] as const;
/** The owner is the employee whose data a request names. The outsider is another company's admin. */
export const CALLERS = ['nobody', ...MEMBERS, 'outsider', 'deactivated'] as const;
export type Caller = (typeof CALLERS)[number];

export interface Rule {
  allowed: readonly Caller[];
  input: Input;
  /** The members who are refused with another status than 403. */
  refusals: Partial<Record<Caller, number>>;
}

export const only =
  (...allowed: Caller[]) =>
  (input: Input = {}, refusals: Rule['refusals'] = {}): Rule => ({ allowed, input, refusals });

export const anyone = only(...CALLERS);
export const members = only(...MEMBERS);
export const managers = only(...REVIEWERS, 'otherManager');
export const circle = only(...CIRCLE);
export const reviewers = only(...REVIEWERS);
export const admin = only('admin');
export const manager = only('manager');
export const owner = only('owner');
