import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { XML } from "expo/config-plugins";

import { getProjectPath } from "./projectFiles";

function runAutolinking(command, platform) {
  const commandArguments = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", commandArguments, { cwd: getProjectPath("."), encoding: "utf8" }));
}

async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest["uses-permission"] ?? []).map(({ $ }) => $);
}

describe("Android", () => {
  const expoProjects = runAutolinking("resolve", "android").modules.flatMap(
    (module) => module.projects ?? [],
  );
  const reactNativeProjects = Object.values(
    runAutolinking("react-native-config", "android").dependencies,
  ).map((dependency) => dependency.platforms.android);

  /** Gradle also merges the manifests of Maven libraries, which are not in node_modules. */
  async function listMergedPermissions() {
    const manifestPaths = [
      { sourceDir: getProjectPath("android/app") },
      ...expoProjects,
      ...reactNativeProjects,
    ]
      .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter((path) => existsSync(path));
    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
    const names = new Set(permissions.map((permission) => permission["android:name"]));
    for (const permission of permissions) {
      if (permission["tools:node"] === "remove") names.delete(permission["android:name"]);
    }
    return names;
  }

  test("the app and its linked packages request only the permissions that it uses", async () => {
    expect(await listMergedPermissions()).toEqual(
      new Set([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.CAMERA",
        "android.permission.INTERNET",
        "android.permission.POST_NOTIFICATIONS",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "android.permission.VIBRATE",
        "com.android.vending.BILLING",
      ]),
    );
  });

  test.each([
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    "android.permission.READ_APP_BADGE",
  ])("the manifest removes a Maven library's %s", async (name) => {
    const permissions = await readPermissions(getProjectPath("android/app/src/main/AndroidManifest.xml"));

    expect(permissions).toContainEqual({ "android:name": name, "tools:node": "remove" });
  });

  test.each([
    "app.keydue.autofill.KeydueAutofillModule",
    "app.keydue.billing.KeydueBillingModule",
    "app.keydue.privacy.KeyduePrivacyModule",
  ])("%s is linked", (className) => {
    const modules = expoProjects.flatMap((project) => project.modules);

    expect(modules.map((module) => module.classifier)).toContain(className);
  });

  test("the screen and HTTP protections start with the process", () => {
    expect(expoProjects.flatMap((project) => project.packages)).toContain(
      "app.keydue.privacy.KeyduePrivacyPackage",
    );
  });
});

describe("iOS", () => {
  const { modules } = runAutolinking("resolve", "apple");

  test.each(["KeydueAutofill", "KeydueBilling", "KeyduePrivacy"])("the %s pod is linked", (podName) => {
    expect(modules.flatMap((module) => module.pods).map((pod) => pod.podName)).toContain(podName);
  });

  test("the screen and HTTP protections start with the process", () => {
    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      "PrivacyAppDelegateSubscriber",
    );
  });
});
