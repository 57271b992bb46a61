import type { LiveUpdates } from "@/services/liveUpdates";

export interface FakeLiveUpdates extends LiveUpdates {
  emitChange: () => void;
  isConnected: () => boolean;
}

export function createFakeLiveUpdates(): FakeLiveUpdates {
  const listeners = new Set<() => void>();
  return {
    subscribe(_apiUrl, _syncToken, onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    emitChange: () => listeners.forEach((listener) => listener()),
    isConnected: () => listeners.size > 0,
  };
}
