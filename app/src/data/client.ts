import { RefusalBody, refusalStatus, Refused, type RefusalCode } from '@fba/core/api/refusals';
import { SERVER_TIME_HEADER, type Route } from '@fba/core/api/route';
import { routes } from '@fba/core/api/routes';
import type { OutputOf, ParamsOf, RequestOf, RouteName } from '@fba/core/api/routes';

export const REQUEST_TIMEOUT_MS = 10_000;

/** No answer came from our server: no network, a time-out, or something else in its place. */
export class Unreachable extends Error {
  constructor() {
    super('You’re offline, or the server can’t be reached. Check your connection and try again.');
  }
}

export interface CallOptions<Name extends RouteName> {
  params?: ParamsOf<Name>;
  input?: RequestOf<Name>;
  idempotencyKey?: string;
  token?: string | null;
}

/** Rejects with `Refused` or `Unreachable`. */
export type Call = <Name extends RouteName>(
  name: Name,
  options?: CallOptions<Name>,
) => Promise<OutputOf<Name>>;

interface ClientOptions {
  apiUrl: string;
  /** Called with a `serverTime` that the API read within the last `durationMs`. */
  onServerTime: (serverTime: number, durationMs: number) => void;
  onReachable: () => void;
  /** Called when a request shows that the API or its database can't be reached. */
  onUnreachable: () => void;
}

/** Resolves to undefined after a network error, a body that is not JSON, or REQUEST_TIMEOUT_MS. */
function fetchJson(
  url: string,
  init: RequestInit,
): Promise<{ response: Response; json: unknown } | undefined> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      controller.abort();
      // On Android, expo/fetch never settles `json()` if the body is cut off, even after an abort.
      resolve(undefined);
    }, REQUEST_TIMEOUT_MS);
    fetch(url, { ...init, signal: controller.signal })
      .then(async (response) => resolve({ response, json: await response.json() }))
      .catch(() => resolve(undefined))
      .finally(() => clearTimeout(timeout));
  });
}

export function createClient({
  apiUrl,
  onServerTime,
  onReachable,
  onUnreachable,
}: ClientOptions): Call {
  return async (name, { params, input, idempotencyKey, token } = {}) => {
    const { method, path, access, output }: Route = routes[name];
    const inQuery = method === 'GET' || method === 'DELETE';
    const parts = (params ?? {}) as Record<string, string>;
    const url =
      apiUrl +
      path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(parts[key] ?? '')) +
      (inQuery && input ? `?${new URLSearchParams(input as Record<string, string>)}` : '');
    const body = inQuery || input === undefined ? undefined : JSON.stringify(input);
    const headers = {
      ...(token && access !== 'public' && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    };

    const startTime = performance.now();
    const result = await fetchJson(url, { method, headers, body });

    // A response without the time header comes from a captive portal or a proxy, not from the API.
    const serverTime = Number(result?.response.headers.get(SERVER_TIME_HEADER));
    if (!result || !serverTime) {
      onUnreachable();
      throw new Unreachable();
    }
    // A response with an ETag may come from the phone's HTTP cache, with the time of an earlier one.
    if (!result.response.headers.has('etag'))
      onServerTime(serverTime, performance.now() - startTime);
    const refusal = result.response.ok ? undefined : RefusalBody.assert(result.json);
    // A GET is `unavailable` only if the database is down, when the app must fall back on its cache.
    if (refusal?.code !== 'unavailable') onReachable();
    else if (method === 'GET') onUnreachable();
    if (refusal) throw new Refused(refusal.code as RefusalCode, refusal.message);
    return output.assert(result.json) as never;
  };
}

export const isRefusal = (error: unknown, code: RefusalCode): error is Refused =>
  error instanceof Refused && error.code === code;

/** The server's last word on a request, as opposed to a reason to try again. */
export function isFinal(error: unknown): error is Refused {
  if (!(error instanceof Refused)) return false;
  const status: number = refusalStatus[error.code];
  return !(status === 401 || status === 429 || status >= 500);
}
