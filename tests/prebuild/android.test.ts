import { XML } from "expo/config-plugins";

import { readMessages } from "../../plugins/translations";
import { LANGUAGES } from "../../src/domain/settings";
import { readText, readXml } from "./projectFiles";

const MAIN_DIRECTORY = "android/app/src/main";

let manifest;
let application;

beforeAll(async () => {
  ({ manifest } = await readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
  [application] = manifest.application;
});

function findByName(elements, name) {
  return elements.find(({ $ }) => $["android:name"] === name);
}

describe("the autofill service", () => {
  const SERVICE_NAME = "app.keydue.autofill.KeydueAutofillService";

  test("can be bound only by the system", () => {
    expect(findByName(application.service, SERVICE_NAME).$).toMatchObject({
      "android:exported": "true",
      "android:permission": "android.permission.BIND_AUTOFILL_SERVICE",
    });
  });

  test("declares the autofill action and its metadata", () => {
    expect(findByName(application.service, SERVICE_NAME)).toMatchObject({
      "intent-filter": [{ action: [{ $: { "android:name": "android.service.autofill.AutofillService" } }] }],
      "meta-data": [
        { $: { "android:name": "android.autofill", "android:resource": "@xml/keydue_autofill_service" } },
      ],
    });
  });

  test("can read the certificates of launchable apps", () => {
    expect(manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
      category: [{ $: { "android:name": "android.intent.category.LAUNCHER" } }],
    });
  });

  const IRREGULAR_DIRECTORIES = {
    en: "values",
    id: "values-in",
    "pt-BR": "values-b+pt+BR",
    "zh-Hans": "values-b+zh+Hans",
  };

  test.each(LANGUAGES)("has its suggestion label in %s", async (language) => {
    const directory = IRREGULAR_DIRECTORIES[language] ?? `values-b+${language}`;

    const { resources } = await readXml(`${MAIN_DIRECTORY}/res/${directory}/autofill_strings.xml`);

    expect(resources.string).toEqual([
      {
        $: { name: "keydue_autofill_suggestion" },
        _: XML.escapeAndroidString(readMessages(language).autofill.native.suggestion),
      },
    ]);
  });
});

describe("the picker activity", () => {
  test("is not exported", () => {
    expect(findByName(application.activity, ".AutofillActivity").$["android:exported"]).toBe("false");
  });

  test("has the default launch mode, which its result needs", () => {
    expect(findByName(application.activity, ".AutofillActivity").$).not.toHaveProperty("android:launchMode");
  });

  test("handles the same configuration changes as the main activity", () => {
    expect(findByName(application.activity, ".AutofillActivity").$["android:configChanges"]).toBe(
      findByName(application.activity, ".MainActivity").$["android:configChanges"],
    );
  });

  test.each(["MainActivity", "AutofillActivity"])(
    "shares the React host through %s's base class",
    (className) => {
      expect(readText(`${MAIN_DIRECTORY}/java/app/keydue/${className}.kt`)).toContain(
        `class ${className} : SharedHostActivity()`,
      );
    },
  );

  test("has its base class in the app's package", () => {
    expect(readText(`${MAIN_DIRECTORY}/java/app/keydue/SharedHostActivity.kt`)).toMatch(
      /^package app\.keydue\n/,
    );
  });
});

describe("system backup", () => {
  test("is off, under the app's own rules", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])("excludes every storage domain from %s", async (mode) => {
    const rules = await readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

    const domains = ["root", "file", "database", "sharedpref", "external"];
    expect(rules["data-extraction-rules"][mode]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: "." } })) },
    ]);
  });
});

describe("the network", () => {
  test("is https only in a release build", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
  });

  test("allows http in a debug build", async () => {
    const debug = await readXml("android/app/src/debug/AndroidManifest.xml");

    expect(debug.manifest.application[0].$).toMatchObject({
      "android:usesCleartextTraffic": "true",
      "tools:replace": "android:usesCleartextTraffic",
    });
  });

  test("has no backend for Google's telemetry", () => {
    const serviceName = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

    expect(findByName(application.service, serviceName).$["tools:node"]).toBe("remove");
  });
});

test("the minimum API level is 28", () => {
  expect(readText("android/gradle.properties")).toMatch(/^android\.minSdkVersion=28$/m);
});
