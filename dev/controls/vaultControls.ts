import type { Item } from "@/domain/item";

import type { DevApp, DevControl } from "../devEnvironment";
import { generateEntries } from "../generatedEntries";
import { createSampleItems } from "../sampleVault";
import { TEST_PIN } from "../testPin";

export function listVaultControls({ services, stores }: DevApp): DevControl[] {
  const { createUuid } = services.cryptography;

  async function addItems(items: Item[]): Promise<void> {
    const { status } = stores.session.getState();
    if (status === "onboarding") await stores.session.createVault(TEST_PIN);
    if (status === "locked") await stores.session.submitPin(TEST_PIN);
    await stores.vault.saveItems(items);
  }

  return [
    { name: "Vault: create empty", run: () => addItems([]) },
    { name: "Vault: add sample items", run: () => addItems(createSampleItems(createUuid)) },
    { name: "Vault: add 400 logins", run: () => addItems(generateEntries(400, createUuid)) },
  ];
}
