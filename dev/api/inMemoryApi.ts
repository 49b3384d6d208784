/** An axios adapter that answers the API's routes from fixtures, for Jest and stories. */
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConnection } from '@/api/client';

import { createAccountHandlers } from './accountHandlers';
import { createAirportHandlers } from './airportHandlers';
import { createAlertHandlers } from './alertHandlers';
import { createCheckoutHandlers } from './checkoutHandlers';
import { createConnectionHandlers } from './connectionHandlers';
import { createFareHandlers } from './fareHandlers';
import { createFlightStatusHandlers } from './flightStatusHandlers';
import { createForecastHandlers } from './forecastHandlers';
import { Refusal, type Handlers } from './handlers';
import { createInMemorySockets, type InMemorySockets } from './inMemorySockets';
import { createMailHandlers } from './mailHandlers';
import { createNotificationHandlers } from './notificationHandlers';
import { createPollHandlers } from './pollHandlers';
import { createSearchHandlers } from './searchHandlers';
import { createTravellerHandlers } from './travellerHandlers';
import { createTripCheckHandlers } from './tripCheckHandlers';
import { createTripHandlers } from './tripHandlers';

interface RecordedRequest {
  /** The handler's key, such as `get /offers`. */
  route: string;
  path: Record<string, string>;
  query: unknown;
  header: Record<string, unknown>;
  body: unknown;
  token: string | null;
}

export interface InMemoryApi {
  connection: ApiConnection;
  /** Assign to a key to change that route's behaviour. */
  handlers: Handlers;
  requests: RecordedRequest[];
  sockets: InMemorySockets;
}

function createDefaultHandlers(): Handlers {
  return {
    'get /health': () => ({ status: 'ok' }),
    ...createAccountHandlers(),
    ...createTravellerHandlers(),
    ...createNotificationHandlers(),
    ...createSearchHandlers(),
    ...createPollHandlers(),
    ...createTripHandlers(),
    ...createMailHandlers(),
    ...createTripCheckHandlers(),
    ...createConnectionHandlers(),
    ...createAlertHandlers(),
    ...createCheckoutHandlers(),
    ...createFareHandlers(),
    ...createAirportHandlers(),
    ...createFlightStatusHandlers(),
    ...createForecastHandlers(),
  };
}

function parseRequest(config: InternalAxiosRequestConfig, routes: string[]): RecordedRequest {
  const requestLine = `${config.method} ${config.url}`;
  for (const route of routes.includes(requestLine) ? [requestLine] : routes) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) {
      return {
        route,
        path: Object.fromEntries(
          Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
        ),
        query: config.params,
        header: config.headers.toJSON(),
        body: config.data && JSON.parse(config.data),
        token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
      };
    }
  }
  throw new Error(`The in-memory API has no handler for ${requestLine}`);
}

export function createInMemoryApi(handlerOverrides: Handlers = {}): InMemoryApi {
  const handlers = { ...createDefaultHandlers(), ...handlerOverrides };
  const requests: RecordedRequest[] = [];

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config, Object.keys(handlers));
    requests.push(request);
    const handleRequest = (handlers as Record<string, (request: never) => unknown>)[request.route];
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: JSON.stringify(await handleRequest(request as never)) };
    } catch (error) {
      if (error instanceof Refusal) {
        throw new AxiosError(error.message, undefined, config, null, {
          ...response,
          status: error.status,
          data: error.body,
        });
      }
      throw error;
    }
  };

  const sockets = createInMemorySockets();
  const connection = { baseURL: 'https://api.farewing.test', adapter, openSocket: sockets.openSocket };
  return { connection, handlers, requests, sockets };
}
