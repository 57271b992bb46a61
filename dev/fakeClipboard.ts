import type { Clipboard } from "@/services/clipboard";

type TextClipboard = Pick<globalThis.Clipboard, "readText" | "writeText">;

export function createMemoryClipboard(): TextClipboard {
  let text = "";
  return { readText: async () => text, writeText: async (value) => void (text = value) };
}

/** Lets Node exit while `timer` is pending. In a browser, `timer` is a number. */
function unrefTimer(timer: NodeJS.Timeout | number): void {
  if (typeof timer === "object") timer.unref();
}

/** Expires secrets with a timer, where a phone uses the system's own expiry. */
export function createFakeClipboard(textClipboard: TextClipboard): Clipboard {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    async copySecret(text, expiryMs) {
      await textClipboard.writeText(text);
      clearTimeout(expiryTimer);
      // A browser refuses the write while its tab has no focus.
      expiryTimer = setTimeout(() => void textClipboard.writeText("").catch(() => undefined), expiryMs);
      unrefTimer(expiryTimer);
    },
    readText: () => textClipboard.readText(),
  };
}
