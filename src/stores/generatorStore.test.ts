import { advanceClock, createTestVault, restartStores, TEST_PIN } from "@tests/support/testVault";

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

  expect(generator.getState().settings).toEqual(settings);
});

test("stored settings without a character class give the defaults", async () => {
  const passwordOptions = { length: 20, characterClasses: [], shouldExcludeLookAlikes: false };

  const generator = await saveAndRestart({ ...DEFAULT_GENERATOR_SETTINGS, passwordOptions });

  expect(generator.getState().settings).toEqual(DEFAULT_GENERATOR_SETTINGS);
});

test.each([
  [6, "copied secret"],
  [8, null],
])("after %i days, the last copied secret is %j", async (dayCount, expectedSecret) => {
  const app = await createTestVault();
  app.stores.generator.saveCopiedSecret("copied secret");
  advanceClock(dayCount * 86_400_000);

  const { stores } = await restartStores(app);
  await stores.session.submitPin(TEST_PIN);
  await stores.database.runTransaction(async () => undefined);

  expect(stores.generator.getState().lastCopiedSecret).toBe(expectedSecret);
});

test("a lock removes the last copied secret from memory", async () => {
  const { generator, session } = (await createTestVault()).stores;
  generator.saveCopiedSecret("copied secret");

  session.lockVault();

  expect(generator.getState().lastCopiedSecret).toBeNull();
});
