import { act } from "@testing-library/react-native";

import type { AppVisibility } from "@/services/appLifecycle";

/** Moves the rendered app to the foreground, the app switcher or the background. */
export function setVisibility({ services }, visibility: AppVisibility) {
  return act(async () => services.appLifecycle.setVisibility(visibility));
}
