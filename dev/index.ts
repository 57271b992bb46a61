import { registerRootComponent } from "expo";
import { type ComponentType, createElement, type ReactNode, Suspense, use } from "react";
import { AppRegistry, Platform } from "react-native";

import { createStores, loadStores } from "@/stores/createStores";

import { AutofillApp } from "../AutofillApp";
import { AppWithSamplePicker } from "./AppWithSamplePicker";
import { listControls } from "./controls";
import type { DevApp } from "./devEnvironment";

async function startApp(): Promise<DevApp> {
  // Imported on demand, because the phone's native modules throw when a browser loads them.
  const { environment } =
    Platform.OS === "web" ? await import("./browser/browserEnvironment") : await import("./phoneEnvironment");
  const services = environment.createServices();
  const app = { services, stores: createStores(services) };
  await loadStores(app.stores);
  environment.showControls(listControls(app), app);
  return app;
}

const startedApp = startApp();

/** Roots must be registered synchronously, so each one suspends until the services exist. */
function createRoot<Props extends object>(Component: ComponentType<Props & DevApp>): ComponentType<Props> {
  function StartedRoot(props: Props): ReactNode {
    return createElement(Component, { ...props, ...use(startedApp) });
  }
  return (props) => createElement(Suspense, null, createElement(StartedRoot, props));
}

registerRootComponent(createRoot<object>(AppWithSamplePicker));
AppRegistry.registerComponent("autofill", () => createRoot<{ requestId: string }>(AutofillApp));
