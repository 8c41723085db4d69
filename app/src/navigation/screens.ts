import { useRoute } from '@react-navigation/native';
import type { Role } from '@tam/core/company/roles';
import type { PathParams } from '@tam/core/contract/route';
import type { ComponentType } from 'react';

export interface ScreenSpec {
  /** Its address under /app/. Any other parameter travels in the query string. */
  path: string;
  /** Wrap a screen that is not needed every day in `lazy`, so that a browser loads it on demand. */
  component: ComponentType;
  /** The lowest role that may open it. */
  role?: Role;
}

/** A feature's screens, by name. */
export type Screens = Record<string, ScreenSpec>;

type Query = Partial<Record<string, string>>;

export type ParamsByName<Specs extends Screens> = {
  [Name in keyof Specs]: Specs[Name]['path'] extends `${string}:${string}`
    ? PathParams<Specs[Name]['path']> & Query
    : Query | undefined;
};

type Stacked = ReactNavigation.RootParamList;

/** The parameters of the screen in view: `useParams<'Task'>().id`. */
export const useParams = <Name extends keyof Stacked = never>(): [Name] extends [never]
  ? Query
  : NonNullable<Stacked[Name]> => (useRoute().params ?? {}) as never;
