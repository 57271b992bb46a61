import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface ReminderStore {}

export function createReminderStore(_services: Services, _stores: CoreStores): ReminderStore {
  return {};
}
