import type { ApiSchemas } from "../../src/sync/apiClient";

interface StoredRecord extends Required<ApiSchemas["RecordWrite"]> {
  cursor: number;
}

export interface ServerVault {
  /** In cursor order. */
  records: StoredRecord[];
  devices: (ApiSchemas["Device"] & { syncToken: string })[];
  pairings: ApiSchemas["PairingCreation"][];
  recoverySlot: ApiSchemas["RecoverySlot"] | null;
}

/** Stands for the server's clock, which a database restore does not set back. */
let lastCursor = 0;

export function addDevice(vault: ServerVault, id: string, syncToken: string): void {
  if (vault.devices.some((device) => device.id === id)) return;
  vault.devices.push({ id, syncToken, encryptedName: null, createdAt: Date.now(), lastSeenAt: Date.now() });
}

export function storeRecord(
  vault: ServerVault,
  { deleted = false, ...write }: ApiSchemas["RecordWrite"],
): void {
  const stored = vault.records.find((record) => record.id === write.id);
  if (stored && (stored.deleted || (!deleted && write.updatedAt <= stored.updatedAt))) return;
  if (stored) vault.records.splice(vault.records.indexOf(stored), 1);
  lastCursor += 1;
  vault.records.push({ ...write, deleted, cursor: lastCursor });
}

export function readRecordPage(
  vault: ServerVault,
  requestedSince: number,
  pageSize: number,
): ApiSchemas["RecordPage"] {
  const since = requestedSince > (vault.records.at(-1)?.cursor ?? 0) ? 0 : requestedSince;
  const remainingRecords = vault.records.filter((record) => record.cursor > since);
  const pageRecords = remainingRecords.slice(0, pageSize);
  const deletedCount = vault.records.filter((record) => record.deleted).length;
  return {
    records: pageRecords.map(({ id, ciphertext, updatedAt, deleted }) => ({
      id,
      ciphertext,
      updatedAt,
      deleted,
    })),
    cursor: pageRecords.at(-1)?.cursor ?? since,
    hasMore: remainingRecords.length > pageSize,
    recordCount: vault.records.length - deletedCount,
    deletedCount,
  };
}
