import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AutofillRoutes } from "./autofillRoutes";
import type { BackupRoutes } from "./backupRoutes";
import type { EntryRoutes } from "./entryRoutes";
import type { ImportRoutes } from "./importRoutes";
import type { PremiumRoutes } from "./premiumRoutes";
import type { SecurityRoutes } from "./securityRoutes";
import type { SettingsRoutes } from "./settingsRoutes";
import type { SubscriptionRoutes } from "./subscriptionRoutes";
import type { SyncRoutes } from "./syncRoutes";

export type TabRoutes = {
  Vault: undefined;
  Subscriptions: undefined;
  Security: undefined;
  Settings: undefined;
};

/** Features reach each other by route name. Params hold ids, never secrets. */
export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AutofillRoutes &
  BackupRoutes &
  EntryRoutes &
  ImportRoutes &
  PremiumRoutes &
  SecurityRoutes &
  SettingsRoutes &
  SubscriptionRoutes &
  SyncRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type RouteRequest = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];
