import { BackHandler, Platform } from "react-native";

import type { Autofill } from "@/services/autofill";

import { KeydueAutofill } from "../../modules/keydue-autofill";

const isIos = Platform.OS === "ios";

export const autofill: Autofill = {
  getStatus: async () => ({
    isSupported: isIos || (await KeydueAutofill.isSupported()),
    isEnabled: await KeydueAutofill.isEnabled(),
    isEnabledInChrome: isIos ? null : await KeydueAutofill.isEnabledInChrome(),
  }),
  openSystemSettings: () => KeydueAutofill.openSystemSettings(),
  extension: isIos ? KeydueAutofill : null,
  openChromeSettings: () => KeydueAutofill.openChromeSettings(),
  getRequest: (requestId) => KeydueAutofill.getRequest(requestId),
  completeFill: (requestId, { username, password }) =>
    KeydueAutofill.completeFill(requestId, username, password),
  closePicker: (requestId) => KeydueAutofill.closePicker(requestId),
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      // BackHandler is global, so the app's hidden navigator would receive the press next.
      return true;
    });
    return () => subscription.remove();
  },
};
