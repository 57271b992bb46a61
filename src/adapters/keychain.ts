import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "@/services/keyValueStorage";

import { KeydueAutofill } from "../../modules/keydue-autofill";

/** The iOS autofill extension reads the same items through `accessGroup`. */
export const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: "keydue",
  accessGroup: KeydueAutofill.appGroupId,
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const keychain: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
