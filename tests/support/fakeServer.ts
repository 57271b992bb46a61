import { HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { createRouteHandlers, createServerState } from "./fakeServerRoutes";

/** Starts the stand-in sync server for a test file, and empties it before each test. */
export function setUpFakeServer() {
  const server = {
    ...createServerState(),
    reset: () => void Object.assign(server, createServerState()),
    countRequests: (route: string) =>
      server.requestedRoutes.filter((requested) => requested === route).length,
    /** Replaces the responses of one route, until `stopIntercepting`. */
    interceptRoute(
      route: string,
      intercept: (respond: () => Promise<Response>) => Promise<Response> | Response,
    ) {
      server.interceptor = (requestedRoute, respond) =>
        requestedRoute === route ? intercept(respond) : respond();
    },
    /** The server processes each request of `route`, and the client sees a network failure. */
    dropResponses(route: string) {
      server.interceptRoute(route, (respond) => respond().then(() => HttpResponse.error()));
    },
    goOffline() {
      server.interceptor = () => HttpResponse.error();
    },
    stopIntercepting() {
      server.interceptor = null;
    },
    /** Returns a function that restores the database to its present content. */
    backUpDatabase() {
      const backup = JSON.stringify(server.vaults);
      return () => void (server.vaults = JSON.parse(backup));
    },
  };
  const mswServer = setupServer(...createRouteHandlers(server));
  beforeAll(() => mswServer.listen({ onUnhandledRequest: "error" }));
  beforeEach(server.reset);
  afterAll(() => mswServer.close());
  return server;
}
