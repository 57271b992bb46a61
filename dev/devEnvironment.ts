import type { Services } from "@/services";
import type { Stores } from "@/stores/createStores";

import type { FakeRemoteServices } from "./fakeServices";

export type DevServices = Services & FakeRemoteServices;

export interface DevApp {
  services: DevServices;
  stores: Stores;
}

export interface DevControl {
  name: string;
  run: () => Promise<void> | void;
}

/** What differs between a development build on a phone and the browser preview. */
export interface DevEnvironment {
  createServices: () => DevServices;
  showControls: (controls: DevControl[], app: DevApp) => void;
}

export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 5050}`;
}
