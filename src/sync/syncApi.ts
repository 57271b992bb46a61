import type { InferType, Schema } from "yup";

import { type ApiSchemas, createApiClient } from "./apiClient";
import {
  batchResultSchema,
  createResponseError,
  deviceListSchema,
  deviceSchema,
  emptyBodySchema,
  pairingKeySchema,
  pairingProgressSchema,
  pairingSchema,
  recordPageSchema,
  recoverySlotSchema,
} from "./apiResponses";
import { mapFailure, SyncError } from "./syncError";

const REQUEST_TIMEOUT_MS = 15_000;
const RECORD_TRANSFER_TIMEOUT_MS = 90_000;

export type RecordPage = InferType<typeof recordPageSchema>;

/** The server's sync routes. Every response is validated, and every failure is a SyncError. */
export interface SyncApi {
  registerDevice: (body: ApiSchemas["DeviceRegistration"]) => Promise<unknown>;
  listDevices: () => Promise<ApiSchemas["DeviceList"]>;
  renameDevice: (id: string, encryptedName: string) => Promise<unknown>;
  revokeDevice: (id: string) => Promise<unknown>;
  deleteVault: () => Promise<unknown>;
  getRecords: (since: number) => Promise<RecordPage>;
  putRecords: (records: ApiSchemas["RecordWrite"][]) => Promise<InferType<typeof batchResultSchema>>;
  createPairing: (body: ApiSchemas["PairingCreation"]) => Promise<unknown>;
  getPairing: (id: string) => Promise<ApiSchemas["PairingProgress"]>;
  cancelPairing: (id: string) => Promise<unknown>;
  claimPairing: (id: string, body: ApiSchemas["PairingClaim"]) => Promise<ApiSchemas["PairingKey"]>;
  confirmPairing: (id: string) => Promise<unknown>;
  getRecoverySlot: () => Promise<ApiSchemas["RecoverySlot"] | null>;
  putRecoverySlot: (body: ApiSchemas["RecoverySlot"]) => Promise<ApiSchemas["RecoverySlot"]>;
  claimRecovery: (body: ApiSchemas["RecoveryClaim"]) => Promise<ApiSchemas["RecoverySlot"]>;
}

type CallRoute = (
  client: ReturnType<typeof createApiClient>,
) => Promise<{ response: Response; data?: unknown; error?: unknown }>;

function buildIdOptions(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

export function createSyncApi(
  apiUrl: string | null,
  options: { syncToken?: string; signal?: AbortSignal } = {},
): SyncApi {
  async function sendRequest<Body>(
    schema: Schema<Body>,
    callRoute: CallRoute,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Body> {
    if (!apiUrl) throw new SyncError("unreachable");
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const client = createApiClient(apiUrl, { ...options, timeoutSignal });
    const { response, data, error } = await callRoute(client).catch((cause: unknown) => {
      if (timeoutSignal.aborted) throw new SyncError("timeout");
      throw new SyncError(
        (cause as Partial<Error> | null)?.name === "SyntaxError" ? "invalidResponse" : "unreachable",
      );
    });
    if (!response.ok) throw createResponseError(response, error);
    if (!schema.isValidSync(data, { strict: true })) throw new SyncError("invalidResponse");
    return data as Body;
  }

  return {
    registerDevice: (body) => sendRequest(deviceSchema, (client) => client.POST("/devices", { body })),
    listDevices: () => sendRequest(deviceListSchema, (client) => client.GET("/devices")),
    renameDevice: (id, encryptedName) =>
      sendRequest(deviceSchema, (client) =>
        client.PATCH("/devices/{id}", { ...buildIdOptions(id), body: { encryptedName } }),
      ),
    revokeDevice: (id) =>
      sendRequest(emptyBodySchema, (client) => client.DELETE("/devices/{id}", buildIdOptions(id))),
    deleteVault: () => sendRequest(emptyBodySchema, (client) => client.DELETE("/vault")),
    getRecords: (since) =>
      sendRequest(
        recordPageSchema,
        (client) => client.GET("/records", { params: { query: { since } } }),
        RECORD_TRANSFER_TIMEOUT_MS,
      ),
    putRecords: (records) =>
      sendRequest(
        batchResultSchema,
        (client) => client.PUT("/records", { body: { records } }),
        RECORD_TRANSFER_TIMEOUT_MS,
      ),
    createPairing: (body) => sendRequest(pairingSchema, (client) => client.POST("/pairings", { body })),
    getPairing: (id) =>
      sendRequest(pairingProgressSchema, (client) => client.GET("/pairings/{id}", buildIdOptions(id))),
    cancelPairing: (id) =>
      sendRequest(emptyBodySchema, (client) => client.DELETE("/pairings/{id}", buildIdOptions(id))),
    claimPairing: (id, body) =>
      sendRequest(pairingKeySchema, (client) =>
        client.POST("/pairings/{id}/claim", { ...buildIdOptions(id), body }),
      ),
    confirmPairing: (id) =>
      sendRequest(emptyBodySchema, (client) => client.POST("/pairings/{id}/confirm", buildIdOptions(id))),
    getRecoverySlot: () =>
      sendRequest(recoverySlotSchema, (client) => client.GET("/recovery")).catch(
        mapFailure("recoveryNotFound", null),
      ),
    putRecoverySlot: (body) => sendRequest(recoverySlotSchema, (client) => client.PUT("/recovery", { body })),
    claimRecovery: (body) =>
      sendRequest(recoverySlotSchema, (client) => client.POST("/recovery/claim", { body })),
  };
}
