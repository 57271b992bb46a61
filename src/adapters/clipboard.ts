import { getStringAsync } from "expo-clipboard";

import type { Clipboard } from "@/services/clipboard";

import { KeyduePrivacy } from "../../modules/keydue-privacy";

export const clipboard: Clipboard = {
  // expo-clipboard can neither mark text as sensitive nor expire it.
  copySecret: (text, expiryMs) => KeyduePrivacy.copySecret(text, expiryMs),
  readText: getStringAsync,
};
