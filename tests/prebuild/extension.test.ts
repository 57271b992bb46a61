import { readdirSync } from "node:fs";

import { readMessages } from "../../plugins/translations";
import { LANGUAGES } from "../../src/domain/settings";
import { PAGE_COLORS } from "../../src/ui/tokens";
import { getProjectPath, readStringsFile, readSwiftSources, readText } from "./projectFiles";
import { getBuildSettings, readTargetPlist } from "./xcodeProject";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));

const RESOURCE_DIRECTORY = "targets/autofill/Generated";

const infoPlist = readTargetPlist("AutofillExtension", "INFOPLIST_FILE");
const swiftSources = readSwiftSources("targets/autofill");

test("the app embeds the extension", () => {
  expect(readText("ios/Keydue.xcodeproj/project.pbxproj")).toContain(
    "AutofillExtension.appex in Embed Foundation Extensions",
  );
});

test("the bundle identifier is the app's with one more component, from which Swift derives the App Group", () => {
  expect(getBuildSettings("AutofillExtension").PRODUCT_BUNDLE_IDENTIFIER).toBe("app.keydue.autofill");
});

test("the extension provides passwords", () => {
  expect(infoPlist.NSExtension).toEqual({
    NSExtensionAttributes: { ASCredentialProviderExtensionCapabilities: { ProvidesPasswords: true } },
    NSExtensionPointIdentifier: "com.apple.authentication-services-credential-provider-ui",
    NSExtensionPrincipalClass: "$(PRODUCT_MODULE_NAME).CredentialProviderViewController",
  });
});

test("the fonts in Info.plist are bundled", () => {
  const fileNames = readdirSync(getProjectPath(RESOURCE_DIRECTORY));

  expect(fileNames.filter((name) => name.endsWith(".ttf"))).toEqual(infoPlist.UIAppFonts);
});

const COLOR_PATTERN = /let (?<name>\w+) = createColor\(light: 0x(?<light>\w+), dark: 0x(?<dark>\w+)\)/g;
const swiftColors = Array.from(swiftSources.matchAll(COLOR_PATTERN), (match) => ({ ...match.groups }));

test.each(swiftColors)("the color $name equals the app's token", ({ name, light, dark }) => {
  expect([`#${light}`, `#${dark}`]).toEqual([PAGE_COLORS.light[name], PAGE_COLORS.dark[name]]);
});

const LOCALIZE_CALL_PATTERN = /localize\("(?<key>[\w.]+)"(?:, \["(?<placeholder>\w+)")?/g;
const localizeCalls = Array.from(swiftSources.matchAll(LOCALIZE_CALL_PATTERN), (match) => ({
  ...match.groups,
}));

test.each(localizeCalls)(
  "every language has $key, with the placeholder that Swift fills",
  ({ key, placeholder }) => {
    for (const language of LANGUAGES) {
      const message = readStringsFile(`${RESOURCE_DIRECTORY}/${language}.lproj/Localizable.strings`)[key];

      expect({ language, placeholders: message?.match(/\{\{.*?\}\}/g) }).toEqual({
        language,
        placeholders: placeholder ? [`{{${placeholder}}}`] : null,
      });
    }
  },
);

test.each(LANGUAGES)("the Face ID prompt is in %s", (language) => {
  expect(readStringsFile(`${RESOURCE_DIRECTORY}/${language}.lproj/InfoPlist.strings`)).toEqual({
    NSFaceIDUsageDescription: readMessages(language).autofill.native.faceIdPermission,
  });
});
