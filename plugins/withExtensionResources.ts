import { copyFile, mkdir, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

import { listTranslations } from "./translations";

/** Xcode adds every file under targets/autofill to the extension. Git ignores this directory. */
const OUTPUT_DIRECTORY = "targets/autofill/Generated";
const FONT_PATHS = [
  require.resolve("@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf"),
  require.resolve("@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf"),
];

/** Returns the contents of a .strings file. Nested keys are joined with dots, as in i18next. */
function formatStrings(messages: object, keyPrefix = ""): string {
  const lines = Object.entries(messages).map(([key, value]) =>
    typeof value === "string"
      ? `"${keyPrefix}${key}" = ${JSON.stringify(value)};\n`
      : formatStrings(value, `${keyPrefix}${key}.`),
  );
  return lines.join("");
}

async function writeResources(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  for (const { language, messages } of listTranslations()) {
    const { autofill, common, lock } = messages;
    const infoPlist = { NSFaceIDUsageDescription: autofill.native.faceIdPermission };
    const languageDirectory = join(outputDirectory, `${language}.lproj`);
    await mkdir(languageDirectory, { recursive: true });
    await writeFile(
      join(languageDirectory, "Localizable.strings"),
      formatStrings({ autofill, common, lock }),
    );
    await writeFile(join(languageDirectory, "InfoPlist.strings"), formatStrings(infoPlist));
  }
  for (const fontPath of FONT_PATHS) await copyFile(fontPath, join(outputDirectory, basename(fontPath)));
}

/** Gives the iOS autofill extension the app's messages and fonts. */
const withExtensionResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    async (mod) => {
      await writeResources(join(mod.modRequest.projectRoot, OUTPUT_DIRECTORY));
      return mod;
    },
  ]);

export default withExtensionResources;
