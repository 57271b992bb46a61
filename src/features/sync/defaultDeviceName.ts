import Constants from "expo-constants";
import type { TFunction } from "i18next";

/** iOS gives only "iPhone", so the list of phones lets the user rename each. */
export function getDefaultDeviceName(t: TFunction): string {
  return Constants.deviceName || t("sync.devices.defaultName");
}
