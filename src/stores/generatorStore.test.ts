import { createTestVault, restartStores } from "@tests/support/testVault";

import { DEFAULT_GENERATOR_SETTINGS } from "@/domain/generator/generatorSettings";

async function saveAndRestart(settings) {
  const app = await createTestVault();
  app.stores.generator.saveSettings(settings);
  return (await restartStores(app)).stores.generator;
}

test("saved settings survive a restart", async () => {
  const settings = {
    mode: "passphrase",
    passwordOptions: { length: 64, characterClasses: ["digits"], shouldExcludeLookAlikes: true },
    passphraseOptions: { wordCount: 4, separator: " ", shouldCapitalize: true, shouldAppendDigit: false },
  };

  const generator = await saveAndRestart(settings);

  expect(generator.getState()).toEqual(settings);
});

test("stored settings without a character class give the defaults", async () => {
  const passwordOptions = { length: 20, characterClasses: [], shouldExcludeLookAlikes: false };

  const generator = await saveAndRestart({ ...DEFAULT_GENERATOR_SETTINGS, passwordOptions });

  expect(generator.getState()).toEqual(DEFAULT_GENERATOR_SETTINGS);
});
