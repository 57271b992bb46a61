import type { ComponentType } from "react";

import type { Ads } from "./ads";
import type { Analytics } from "./analytics";
import type { AppLifecycle } from "./appLifecycle";
import type { Autofill } from "./autofill";
import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { BreachRanges } from "./breachRanges";
import type { Clipboard } from "./clipboard";
import type { Cryptography } from "./cryptography";
import type { Files } from "./files";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LiveUpdates } from "./liveUpdates";
import type { DatePickerProps, QrScannerProps } from "./nativeViews";
import type { Notifications } from "./notifications";
import type { SiteIcons } from "./siteIcons";
import type { SqlConnection } from "./sqlConnection";

export interface DeviceLocale {
  /** BCP 47, such as "de-CH". */
  languageTag: string;
  currencyCode: string | null;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  /** Base URL of the sync and rates server, or null in a build without one. */
  apiUrl: string | null;
  openSqlConnection: () => Promise<SqlConnection>;
  /** In the user's order of preference. */
  getDeviceLocales: () => DeviceLocale[];
  /** Counts through sleep, and the user cannot set it. */
  getUptimeMs: () => number;
  keychain: KeyValueStorage;
  /** Unencrypted: for non-secret settings and rates only. */
  preferences: KeyValueStorage;
  ads: Ads;
  analytics: Analytics;
  appLifecycle: AppLifecycle;
  autofill: Autofill;
  billing: Billing;
  biometrics: Biometrics;
  breachRanges: BreachRanges;
  clipboard: Clipboard;
  cryptography: Cryptography;
  files: Files;
  liveUpdates: LiveUpdates;
  notifications: Notifications;
  siteIcons: SiteIcons;
  /** Shows the date dialog while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A square camera preview that asks for the camera permission. */
  QrScanner: ComponentType<QrScannerProps>;
}
