import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { RootRoutes } from "@/routes";

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Not a native modal, which on iOS would cover the toast and the privacy cover. */
export const SHEET_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 250,
};
