import { getStringAsync, setStringAsync } from "expo-clipboard";

import type { Clipboard } from "@/services/clipboard";

export const clipboard: Clipboard = {
  async copySecret(text, expiryMs) {
    await setStringAsync(text);
    setTimeout(() => void setStringAsync(""), expiryMs);
  },
  readText: getStringAsync,
};
