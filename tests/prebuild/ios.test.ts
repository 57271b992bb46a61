import { readMessages } from "../../plugins/translations";
import { LANGUAGES } from "../../src/domain/settings";
import { readPlist, readStringsFile, readText } from "./projectFiles";
import { getBuildSettings, readTargetPlist } from "./xcodeProject";

const infoPlist = readTargetPlist("Keydue", "INFOPLIST_FILE");

describe.each(["Keydue", "AutofillExtension"])("target %s", (targetName) => {
  test("has only the autofill and App Group entitlements", () => {
    expect(readTargetPlist(targetName, "CODE_SIGN_ENTITLEMENTS")).toEqual({
      "com.apple.developer.authentication-services.autofill-credential-provider": true,
      "com.apple.security.application-groups": ["group.app.keydue"],
    });
  });

  test("requires iOS 17", () => {
    expect(getBuildSettings(targetName).IPHONEOS_DEPLOYMENT_TARGET).toBe("17.0");
  });

  test("is signed by the team in APPLE_TEAM_ID", () => {
    expect(getBuildSettings(targetName).DEVELOPMENT_TEAM).toBe("ABCDE12345");
  });
});

describe("permissions", () => {
  test("are the camera, Face ID and the development launcher's local network", () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  test("lose the local network in a release build", () => {
    expect(readText("ios/Keydue.xcodeproj/project.pbxproj")).toContain(
      "Strip Local Network Keys for Release",
    );
  });

  test("include no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test.each(LANGUAGES)("have their prompts in %s", (language) => {
    const { cameraPermission, faceIdPermission } = readMessages(language).autofill.native;

    expect(readStringsFile(`ios/Keydue/Supporting/${language}.lproj/InfoPlist.strings`)).toEqual({
      NSCameraUsageDescription: cameraPermission,
      NSFaceIDUsageDescription: faceIdPermission,
    });
  });
});

test("the app uses the scene life cycle, with one scene", () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({ UIApplicationSupportsMultipleScenes: false });
});

test("the app declares its 15 languages", () => {
  expect(infoPlist.CFBundleLocalizations.join(" ")).toBe(
    "en es fr de it pt-BR nl pl sv tr ja ko zh-Hans hi id",
  );
});

describe("the network", () => {
  test("is https only in a release build", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("allows local http in a debug build, whose Info.plist differs in nothing else", () => {
    expect(readTargetPlist("Keydue", "INFOPLIST_FILE", "Debug")).toEqual({
      ...infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    });
  });
});

describe("the privacy manifest", () => {
  const privacyManifest = readPlist("ios/Keydue/PrivacyInfo.xcprivacy");

  test("is a resource of the app", () => {
    expect(readText("ios/Keydue.xcodeproj/project.pbxproj")).toContain("PrivacyInfo.xcprivacy in Resources");
  });

  test("declares no tracking", () => {
    expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  test("declares the data of analytics and sync", () => {
    expect(
      privacyManifest.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataType),
    ).toEqual([
      "NSPrivacyCollectedDataTypeProductInteraction",
      "NSPrivacyCollectedDataTypeOtherUserContent",
      "NSPrivacyCollectedDataTypeDeviceID",
    ]);
  });

  test("gives a reason for reading the uptime", () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
      NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
    });
  });
});
