import type { LiveUpdates } from "@/services/liveUpdates";

export const liveUpdates: LiveUpdates = {};
