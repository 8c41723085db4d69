import { statusOf, type Route } from '@tam/core/contract/route';
import type { Company } from './company';
import { idFieldsOf, ROUTES, valueAt, type Input } from './fields';
import { table } from './table';
import { CALLERS, type Caller, type Rule } from './who';

export interface Expectation extends Rule {
  route: Route;
  /** The first caller for whom the request succeeds. */
  actor: Caller;
  statuses: Record<Caller, number>;
}

export const takesClientId = (route: Route) => route.body !== undefined && 'id' in route.body.shape;

/** The id fields of a request that name something which exists already. */
export const referencesIn = (route: Route, input: Input) =>
  idFieldsOf(route).filter(
    ({ name, path }) => valueAt(input, path) && !(name === 'id' && takesClientId(route)),
  );

function statusFor(caller: Caller, route: Route, { allowed, input, refusals }: Rule) {
  if (allowed.includes(caller)) return statusOf(route);
  if (caller === 'nobody' || caller === 'deactivated') return 401;
  // A request that names nothing of ours is about the outsider's own company, of which they are the admin.
  if (caller === 'outsider') return referencesIn(route, input).length > 0 ? 404 : statusOf(route);
  return refusals[caller] ?? 403;
}

export function expectationsOf(company: Company): Expectation[] {
  const rules = table(company);
  return ROUTES.flatMap((route) =>
    [rules[route.name] ?? []].flat().map((rule) => {
      const statuses = Object.fromEntries(CALLERS.map((caller) => [caller, statusFor(caller, route, rule)]));
      return { ...rule, route, actor: rule.allowed[0], statuses };
    }),
  );
}
