import type { z } from 'zod';
import type { Role } from '../company/roles';
import type { Topic } from './live';

interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:date` and `:month` are checked as such, and any other parameter as an id. */
  path: string;
  summary: string;
  /** The lowest role that may call it. The handler still checks the thing that it touches. */
  role: Role | 'public';
  /** For a read, the changes that outdate its answer. For a write, the changes that it makes. */
  topics: readonly Topic[];
  /** Replaces the usual check of the path's parameters. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** In bytes, where the usual limit is too small. */
  bodyLimit?: number;
  /** With neither `output` nor `file`, the route answers 204. */
  output?: z.ZodType;
  /** The media type of a route that answers with a file. */
  file?: string;
  status?: 201;
}

export type Route = RouteSpec & { name: string };

/** Declares a feature's routes. Each key becomes the route's name, which outboxes store: never rename one. */
export function routes<const Specs extends Record<string, RouteSpec>>(
  specs: Specs,
): { [Name in keyof Specs]: Specs[Name] & { name: Name } } {
  const named = Object.entries(specs).map(([name, spec]) => [name, { ...spec, name }]);
  return Object.fromEntries(named) as ReturnType<typeof routes<Specs>>;
}

export const paramNames = (route: Route): string[] =>
  route.path.match(/:\w+/g)?.map((name) => name.slice(1)) ?? [];

export const statusOf = (route: Route): number => route.status ?? ((route.output ?? route.file) ? 200 : 204);

export type PathParams<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

type Sent<R, Part extends string> = R extends Record<Part, infer Schema> ? z.input<Schema> : unknown;
type Parsed<R, Part extends string> = R extends Record<Part, infer Schema> ? z.output<Schema> : unknown;

/** What a caller sends: the path's parameters, the query and the body, as one object. */
export type RequestOf<R extends Route> = object & PathParams<R['path']> & Sent<R, 'query'> & Sent<R, 'body'>;

/** The same, as a handler receives it: checked, tidied and with its defaults. */
export type InputOf<R extends Route> = object &
  PathParams<R['path']> &
  Parsed<R, 'query'> &
  Parsed<R, 'body'>;

export interface FileAnswer {
  content: Uint8Array | string;
  /** Offers the file as a download of this name. */
  filename?: string;
  /** How long the caller's own browser may keep it. */
  cacheSeconds?: number;
}

export type OutputOf<R extends Route> = R extends { output: infer Schema }
  ? z.output<Schema>
  : R extends { file: string }
    ? FileAnswer
    : void;
