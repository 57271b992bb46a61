import type { KeyValueStorage } from "@/services/keyValueStorage";

import { createFakeAds, type FakeAds } from "./fakeAds";
import { createFakeAnalytics, type FakeAnalytics } from "./fakeAnalytics";
import { createFakeAutofill, type FakeAutofill } from "./fakeAutofill";
import { createFakeBilling, type FakeBilling } from "./fakeBilling";
import { createFakeBiometrics, type FakeBiometrics } from "./fakeBiometrics";
import { createFakeBreachRanges, type FakeBreachRanges } from "./fakeBreachRanges";
import { createFakeNotifications, type FakeNotifications } from "./fakeNotifications";
import { createFakeSiteIcons, type FakeSiteIcons } from "./fakeSiteIcons";

/** Replaced in every development build, on a phone too. */
export interface FakeRemoteServices {
  ads: FakeAds;
  analytics: FakeAnalytics;
  billing: FakeBilling;
  siteIcons: FakeSiteIcons;
}

/** Replaced wherever there is no phone: in the browser preview, tests and benchmarks. */
export interface FakeServices extends FakeRemoteServices {
  autofill: FakeAutofill;
  biometrics: FakeBiometrics;
  breachRanges: FakeBreachRanges;
  notifications: FakeNotifications;
}

export function createFakeRemoteServices(storage: KeyValueStorage): FakeRemoteServices {
  return {
    ads: createFakeAds(),
    analytics: createFakeAnalytics(),
    billing: createFakeBilling(storage),
    siteIcons: createFakeSiteIcons(),
  };
}

export function createFakeServices(keychain: KeyValueStorage): FakeServices {
  return {
    ...createFakeRemoteServices(keychain),
    autofill: createFakeAutofill(),
    biometrics: createFakeBiometrics(keychain),
    breachRanges: createFakeBreachRanges(),
    notifications: createFakeNotifications(),
  };
}
