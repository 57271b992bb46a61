import { createHash } from "node:crypto";

import { http, HttpResponse, type HttpResponseResolver } from "msw";

import type { paths } from "../../src/sync/api.generated";
import type { ApiSchemas } from "../../src/sync/apiClient";
import { addDevice, readRecordPage, type ServerVault, storeRecord } from "./fakeServerData";

export const API_URL = "https://sync.keydue.test";

/** Returns the response that the client gets. `respond` lets the server process the request. */
export type Interceptor = (route: string, respond: () => Promise<Response>) => Promise<Response> | Response;

export interface FakeServerState {
  vaults: ServerVault[];
  pageSize: number;
  maxRecordCount: number;
  /** Such as "PUT /records", oldest first. */
  requestedRoutes: string[];
  interceptor: Interceptor | null;
}

export function createServerState(): FakeServerState {
  return { vaults: [], pageSize: 2000, maxRecordCount: Infinity, requestedRoutes: [], interceptor: null };
}

interface RouteRequest<Body> {
  id: string;
  body: Body;
  query: URLSearchParams;
  /** The vault of the bearer token. Only public routes run without one. */
  vault: ServerVault;
}

const PUBLIC_ROUTES = ["POST /devices", "POST /pairings/{id}/claim", "POST /recovery/claim"];

export function buildErrorResponse(status: number, code: ApiSchemas["Error"]["code"], headers = {}) {
  return HttpResponse.json<ApiSchemas["Error"]>({ code, message: code }, { status, headers });
}

function buildResponse<Name extends keyof ApiSchemas>(body: ApiSchemas[Name], status = 200) {
  return HttpResponse.json(body, { status });
}

/** The rules of server/openapi.json, in memory. A route that returns nothing answers 204. */
export function createRouteHandlers(state: FakeServerState) {
  function findVault(syncToken: string | undefined) {
    return state.vaults.find((vault) => vault.devices.some((device) => device.syncToken === syncToken));
  }

  function findRecoverableVault(tokenHash: string) {
    return state.vaults.find((vault) => vault.recoverySlot?.recoveryTokenHash === tokenHash);
  }

  function defineRoute<Name extends keyof ApiSchemas = never>(
    method: "get" | "put" | "post" | "patch" | "delete",
    path: keyof paths,
    handleRequest: (request: RouteRequest<ApiSchemas[Name]>) => Response | void,
  ) {
    const route = `${method.toUpperCase()} ${path}`;
    const resolver: HttpResponseResolver = ({ request, params }) => {
      async function respond() {
        const body = JSON.parse((await request.text()) || "null");
        const vault = findVault(request.headers.get("Authorization")?.replace("Bearer ", ""));
        if (!vault && !PUBLIC_ROUTES.includes(route)) return buildErrorResponse(401, "unauthorized");
        const query = new URL(request.url).searchParams;
        const response = handleRequest({ id: String(params.id), body, query, vault: vault as ServerVault });
        return response ?? new HttpResponse(null, { status: 204 });
      }
      state.requestedRoutes.push(route);
      return state.interceptor ? state.interceptor(route, respond) : respond();
    };
    return http[method](API_URL + path.replace("{id}", ":id"), resolver);
  }

  function deleteVault({ vault }: { vault: ServerVault }) {
    state.vaults.splice(state.vaults.indexOf(vault), 1);
  }

  function deletePairing({ vault, id }: RouteRequest<never>) {
    vault.pairings = vault.pairings.filter((pairing) => pairing.deviceId !== id);
  }

  return [
    defineRoute<"DeviceRegistration">("post", "/devices", ({ body }) => {
      const vault = findVault(body.syncToken) ?? {
        records: [],
        devices: [],
        pairings: [],
        recoverySlot: null,
      };
      if (!state.vaults.includes(vault)) state.vaults.push(vault);
      addDevice(vault, body.deviceId, body.syncToken);
      return buildResponse<"Device">(
        { id: body.deviceId, encryptedName: null, createdAt: 0, lastSeenAt: 0 },
        201,
      );
    }),
    defineRoute("get", "/devices", ({ vault }) => buildResponse<"DeviceList">({ devices: vault.devices })),
    defineRoute<"DeviceUpdate">("patch", "/devices/{id}", ({ vault, id, body }) => {
      const device = vault.devices.find((candidate) => candidate.id === id);
      return device
        ? buildResponse<"Device">(Object.assign(device, body))
        : buildErrorResponse(404, "not_found");
    }),
    defineRoute("delete", "/devices/{id}", ({ vault, id }) => {
      vault.devices = vault.devices.filter((device) => device.id !== id);
      if (vault.devices.length === 0 && !vault.recoverySlot) deleteVault({ vault });
    }),
    defineRoute("delete", "/vault", deleteVault),

    defineRoute("get", "/records", ({ vault, query }) =>
      buildResponse<"RecordPage">(readRecordPage(vault, Number(query.get("since")), state.pageSize)),
    ),
    defineRoute<"RecordBatch">("put", "/records", ({ vault, body }) => {
      if (body.records.length > 500) return buildErrorResponse(400, "invalid_request");
      const rejected: ApiSchemas["RecordRejection"][] = [];
      for (const write of body.records) {
        const isFull = vault.records.length >= state.maxRecordCount;
        if (isFull && !write.deleted) rejected.push({ id: write.id, code: "vault_full" });
        else storeRecord(vault, write);
      }
      return buildResponse<"RecordBatchResult">({ rejected });
    }),

    defineRoute<"PairingCreation">("post", "/pairings", ({ vault, body }) => {
      vault.pairings.push(body);
      return buildResponse<"Pairing">({ deviceId: body.deviceId, expiresAt: Date.now() + 600_000 }, 201);
    }),
    defineRoute("get", "/pairings/{id}", ({ vault, id }) => {
      const isOpen = vault.pairings.some((pairing) => pairing.deviceId === id);
      if (vault.devices.some((device) => device.id === id)) {
        return buildResponse<"PairingProgress">({ status: isOpen ? "claimed" : "completed" });
      }
      return isOpen
        ? buildResponse<"PairingProgress">({ status: "pending" })
        : buildErrorResponse(404, "pairing_not_found");
    }),
    defineRoute<"PairingClaim">("post", "/pairings/{id}/claim", ({ id, body }) => {
      const isMatch = (pairing: ApiSchemas["PairingCreation"]) =>
        pairing.deviceId === id && pairing.pairingToken === body.pairingToken;
      const vault = state.vaults.find((candidate) => candidate.pairings.some(isMatch));
      const pairing = vault?.pairings.find(isMatch);
      if (!vault || !pairing) return buildErrorResponse(404, "pairing_not_found");
      addDevice(vault, id, body.syncToken);
      if (findVault(body.syncToken) !== vault) return buildErrorResponse(409, "pairing_already_claimed");
      return buildResponse<"PairingKey">({ wrappedKey: pairing.wrappedKey });
    }),
    defineRoute("post", "/pairings/{id}/confirm", deletePairing),
    defineRoute("delete", "/pairings/{id}", deletePairing),

    defineRoute("get", "/recovery", ({ vault }) =>
      vault.recoverySlot
        ? buildResponse<"RecoverySlot">(vault.recoverySlot)
        : buildErrorResponse(404, "recovery_not_found"),
    ),
    defineRoute<"RecoverySlot">("put", "/recovery", ({ vault, body }) => {
      const owningVault = findRecoverableVault(body.recoveryTokenHash);
      if (owningVault && owningVault !== vault) return buildErrorResponse(409, "recovery_conflict");
      if (!vault.recoverySlot || body.updatedAt > vault.recoverySlot.updatedAt) vault.recoverySlot = body;
      return buildResponse<"RecoverySlot">(vault.recoverySlot);
    }),
    defineRoute<"RecoveryClaim">("post", "/recovery/claim", ({ body }) => {
      const tokenHash = createHash("sha256")
        .update(Buffer.from(body.recoveryToken, "base64url"))
        .digest("base64url");
      const vault = findRecoverableVault(tokenHash);
      if (!vault?.recoverySlot) return buildErrorResponse(404, "recovery_not_found");
      addDevice(vault, body.deviceId, body.syncToken);
      return buildResponse<"RecoverySlot">(vault.recoverySlot);
    }),
  ];
}
