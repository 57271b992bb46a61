import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import plist from "@expo/plist";
import {
  type ConfigPlugin,
  IOSConfig,
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
} from "expo/config-plugins";

/** A finalized mod runs after every other plugin has changed Info.plist. */
const withDebugInfoPlist: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    async (mod) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const infoPlist = plist.parse(await readFile(join(sourceDirectory, "Info.plist"), "utf8"));
      infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
      await mkdir(join(sourceDirectory, "Debug"), { recursive: true });
      await writeFile(join(sourceDirectory, "Debug", "Info.plist"), plist.build(infoPlist));
      return mod;
    },
  ]);

const withDebugBuildSetting: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const targetName = IOSConfig.XcodeUtils.getProjectName(mod.modRequest.projectRoot);
    const configuration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      targetName,
      buildConfiguration: "Debug",
    });
    if (!configuration) throw new Error(`target ${targetName} has no Debug build configuration`);
    configuration.buildSettings.INFOPLIST_FILE = `${targetName}/Debug/Info.plist`;
    return mod;
  });

/** Lets only the iOS Debug build reach Metro and the development server over http, as Android's debug manifest does. */
const withDebugLocalNetworking: ConfigPlugin = (config) =>
  withPlugins(config, [withDebugInfoPlist, withDebugBuildSetting]);

export default withDebugLocalNetworking;
