import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: join(resourceDirectory, "xml", `${RULES_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return mod;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. These rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesAttribute]);

export default withoutAndroidBackup;
