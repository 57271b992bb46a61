import { copyFile, readdir, readFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withPlugins,
  XML,
} from "expo/config-plugins";

const ACTIVITY_DIRECTORY = "plugins/native/android";
const ACTIVITY_FILE_NAMES = ["AutofillActivity.kt", "SharedHostActivity.kt"];
const LOCALES_DIRECTORY = "src/i18n/locales";
const ACTIVITY_NAME = ".AutofillActivity";
const SERVICE_NAME = "app.keydue.autofill.KeydueAutofillService";
const LAUNCHER_CATEGORY = "android.intent.category.LAUNCHER";
const MAIN_ACTIVITY_PATTERN = /class MainActivity : (?:React|SharedHost)Activity\(\)/;

const SERVICE = {
  $: {
    "android:name": SERVICE_NAME,
    "android:exported": "true" as const,
    "android:label": "@string/app_name",
    "android:permission": "android.permission.BIND_AUTOFILL_SERVICE",
  },
  "intent-filter": [{ action: [{ $: { "android:name": "android.service.autofill.AutofillService" } }] }],
  "meta-data": [
    { $: { "android:name": "android.autofill", "android:resource": "@xml/keydue_autofill_service" } },
  ],
};

/** Android 11 and later hide other packages, and with them the certificates that identify a caller. */
const LAUNCHER_QUERY = {
  action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
  category: [{ $: { "android:name": LAUNCHER_CATEGORY } }],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    // The default launch mode keeps the picker in the caller's task, which its activity result requires.
    const pickerActivity = {
      $: {
        "android:name": ACTIVITY_NAME,
        "android:exported": "false" as const,
        "android:configChanges": mainActivity.$["android:configChanges"],
        "android:theme": "@style/AppTheme",
        "android:windowSoftInputMode": "adjustResize",
      },
    };

    const otherActivities =
      application.activity?.filter(({ $ }) => $["android:name"] !== ACTIVITY_NAME) ?? [];
    const otherServices = application.service?.filter(({ $ }) => $["android:name"] !== SERVICE_NAME) ?? [];
    application.activity = [...otherActivities, pickerActivity];
    application.service = [...otherServices, SERVICE];

    const hasLauncherQuery = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .some((intent) => intent.category?.[0]?.$["android:name"] === LAUNCHER_CATEGORY);
    if (!hasLauncherQuery) manifest.queries.push({ intent: [LAUNCHER_QUERY] });
    return mod;
  });

const withSharedHostMainActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents, path } = mod.modResults;
    if (!MAIN_ACTIVITY_PATTERN.test(contents))
      throw new Error(`${path} does not match ${MAIN_ACTIVITY_PATTERN}`);
    mod.modResults.contents = contents.replace(
      MAIN_ACTIVITY_PATTERN,
      "class MainActivity : SharedHostActivity()",
    );
    return mod;
  });

async function copyActivities(projectRoot: string): Promise<void> {
  const outputDirectory = dirname(AndroidConfig.Paths.getProjectFilePath(projectRoot, "MainActivity"));
  for (const fileName of ACTIVITY_FILE_NAMES) {
    await copyFile(join(projectRoot, ACTIVITY_DIRECTORY, fileName), join(outputDirectory, fileName));
  }
}

function getValuesDirectoryName(language: string): string {
  if (language === "en") return "values";
  // Android's resources use the former ISO 639 code for Indonesian.
  if (language === "id") return "values-in";
  return `values-b+${language.replace("-", "+")}`;
}

/** The suggestion is shown before JavaScript starts, so the strings under `autofill.native` become resources. */
async function writeStringResources(projectRoot: string): Promise<void> {
  const localesDirectory = join(projectRoot, LOCALES_DIRECTORY);
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const directoryEntries = await readdir(localesDirectory, { withFileTypes: true });
  for (const { name: language } of directoryEntries.filter((entry) => entry.isDirectory())) {
    const json = await readFile(join(localesDirectory, language, "autofill.json"), "utf8");
    const { native } = JSON.parse(json) as { native: Record<string, string> };
    const strings = Object.entries(native).map(([key, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name: `keydue_autofill_${key}`, value }),
    );
    const path = join(resourceDirectory, getValuesDirectoryName(language), "autofill_strings.xml");
    await XML.writeXMLAsync({ path, xml: { resources: { string: strings } } });
  }
}

const withGeneratedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await copyActivities(mod.modRequest.projectRoot);
      await writeStringResources(mod.modRequest.projectRoot);
      return mod;
    },
  ]);

/** Adds the autofill service, its picker activity and their strings to the Android project. */
const withAndroidAutofill: ConfigPlugin = (config) =>
  withPlugins(config, [withManifestEntries, withSharedHostMainActivity, withGeneratedFiles]);

export default withAndroidAutofill;
