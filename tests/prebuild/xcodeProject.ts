import { IOSConfig } from "expo/config-plugins";

import { getProjectPath, readPlist } from "./projectFiles";

export function getBuildSettings(targetName: string, buildConfiguration = "Release") {
  const project = IOSConfig.XcodeUtils.getPbxproj(getProjectPath("."));
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName, buildConfiguration })
    .buildSettings;
}

/** Reads the file that the build setting `settingName` points to. */
export function readTargetPlist(targetName: string, settingName: string, buildConfiguration = "Release") {
  const path = IOSConfig.XcodeUtils.unquote(getBuildSettings(targetName, buildConfiguration)[settingName]);
  return readPlist(`ios/${path}`);
}
