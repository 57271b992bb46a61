import type { KeyValueStorage } from "@/services/keyValueStorage";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
