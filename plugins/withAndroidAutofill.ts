import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withPlugins,
  XML,
} from "expo/config-plugins";

import { listTranslations } from "./translations";

const ACTIVITY_DIRECTORY = "plugins/native/android";
const ACTIVITY_FILE_NAMES = ["AutofillActivity.kt", "SharedHostActivity.kt"];
const SOURCE_DIRECTORY = "android/app/src/main/java";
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

/** The activities join MainActivity's package, where they find BuildConfig. */
async function copyActivities(projectRoot: string, packageName: string): Promise<void> {
  const outputDirectory = join(projectRoot, SOURCE_DIRECTORY, ...packageName.split("."));
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of ACTIVITY_FILE_NAMES) {
    const source = await readFile(join(projectRoot, ACTIVITY_DIRECTORY, fileName), "utf8");
    await writeFile(join(outputDirectory, fileName), source.replace(/^package .+/, `package ${packageName}`));
  }
}

function getValuesDirectoryName(language: string): string {
  if (language === "en") return "values";
  // Android's resources use the former ISO 639 code for Indonesian.
  if (language === "id") return "values-in";
  return `values-b+${language.replace("-", "+")}`;
}

/** The suggestion is shown before JavaScript starts, so its label is a resource. */
async function writeStringResources(projectRoot: string): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  for (const { language, messages } of listTranslations()) {
    const suggestion = AndroidConfig.Resources.buildResourceItem({
      name: "keydue_autofill_suggestion",
      value: messages.autofill.native.suggestion,
    });
    const path = join(resourceDirectory, getValuesDirectoryName(language), "autofill_strings.xml");
    await XML.writeXMLAsync({ path, xml: { resources: { string: [suggestion] } } });
  }
}

const withGeneratedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      if (!mod.android?.package) throw new Error("android.package is not set in app.config.ts");
      await copyActivities(mod.modRequest.projectRoot, mod.android.package);
      await writeStringResources(mod.modRequest.projectRoot);
      return mod;
    },
  ]);

/** Adds the autofill service, its picker activity and their strings to the Android project. */
const withAndroidAutofill: ConfigPlugin = (config) =>
  withPlugins(config, [withManifestEntries, withSharedHostMainActivity, withGeneratedFiles]);

export default withAndroidAutofill;
