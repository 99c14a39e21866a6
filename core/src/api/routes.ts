import type { Type } from 'arktype';
import { accountRoutes } from './accounts';
import { Done } from './fields';
import { forecastRoutes } from './forecasts';
import { leagueRoutes } from './league';
import { lineupRoutes } from './lineups';
import { optimizerRoutes } from './optimizer';
import type { RouteTable } from './route';
import { subscriptionRoutes } from './subscriptions';

/** The whole API. The server takes its validation and plan checks from it, the app its types. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 when the database does',
    output: Done,
  },
  ...accountRoutes,
  ...subscriptionRoutes,
  ...leagueRoutes,
  ...lineupRoutes,
  ...forecastRoutes,
  ...optimizerRoutes,
} as const satisfies RouteTable;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part<Name extends RouteName, Key extends string, Side extends 'infer' | 'inferIn'> =
  Routes[Name] extends Record<Key, infer Shape extends Pick<Type, Side>> ? Shape[Side] : undefined;

export type ParamsOf<Name extends RouteName> = Part<Name, 'params', 'infer'>;
/** What a client sends. */
export type RequestOf<Name extends RouteName> = Part<Name, 'input', 'inferIn'>;
/** What a handler receives, with defaults filled in. */
export type InputOf<Name extends RouteName> = Part<Name, 'input', 'infer'>;
export type OutputOf<Name extends RouteName> = Routes[Name]['output']['infer'];
