import { AndroidConfig, type ConfigPlugin } from "expo/config-plugins";

const UNUSED_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-image. The system's file picker needs no permission.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // Firebase Cloud Messaging, through expo-notifications.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // Play Install Referrer, through expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // ShortcutBadger, through expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Keeps the Android permissions that only libraries declare out of the merged manifest. */
const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

export default withoutUnusedPermissions;
