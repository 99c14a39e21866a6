import type { Type } from 'arktype';

/** Who may call a route: anyone, any signed-in account, or an account on that plan or above. */
export type Access = 'public' | 'free' | 'pro' | 'ultra';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  /** The path's `:name` parts. */
  params?: Type;
  /** The JSON body, or the query string of a GET or DELETE. */
  input?: Type;
  output: Type;
}

export type RouteTable = Record<string, Route>;

/** Every reply carries the server's time in milliseconds, from which the app takes its offset. */
export const SERVER_TIME_HEADER = 'x-server-time';
