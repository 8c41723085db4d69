import { contract } from '@tam/core/contract';
import type { Route } from '@tam/core/contract/route';
import { schemaOf } from '@tam/server/platform/http/schemas';

type Part = NonNullable<Route['body']>;
export type Schema = Partial<ReturnType<Part['toJSONSchema']>>;
export type Input = Record<string, unknown>;
type Path = (string | number)[];

export interface Field {
  /** A list's items are reached through its first. */
  path: Path;
  name: string;
  schema: Schema;
}

export const ROUTES: Route[] = Object.values(contract);

function fieldsIn(schema: Schema, path: Path): Field[] {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.flatMap((choice) => (choice.type === 'null' ? [] : fieldsIn(choice, path)));
  const type = [schema.type].flat().find((each) => each !== 'null');
  const inner = schema.items ? [[0, schema.items] as const] : Object.entries(schema.properties ?? {});
  return [
    ...(path.length > 0 ? [{ path, name: path.join('.'), schema: { ...schema, type } }] : []),
    ...inner.flatMap(([key, part]) => fieldsIn(part as Schema, [...path, key])),
  ];
}

/** All that a route takes in its path, query and body, at any depth, as the OpenAPI document states it. */
export function fieldsOf(route: Route) {
  const { params, querystring, body } = schemaOf(route);
  const parts = [params, querystring, body].filter(Boolean) as Part[];
  return parts.flatMap((part) => fieldsIn(part.toJSONSchema({ io: 'input' }), []));
}

export const idFieldsOf = (route: Route) => fieldsOf(route).filter(({ schema }) => schema.format === 'uuid');

export const valueAt = (input: Input, path: Path): unknown => path.reduce((part, key) => part?.[key], input);

export function withValue(input: unknown, [key, ...rest]: Path, value: unknown) {
  if (key === undefined) return value;
  const copy = Object.assign(typeof key === 'number' ? [] : {}, typeof input === 'object' ? input : null);
  return Object.assign(copy, { [key]: withValue(copy[key], rest, value) });
}
