import type { AutofillCaller } from "./request";

const CHROME_PRERELEASE =
  "3D:7A:12:23:01:9A:A3:9D:9E:A0:E3:43:6A:B7:C0:89:6B:FB:4F:B6:79:F4:DE:5F:E7:C2:3F:32:6C:8F:99:4A";
const FIREFOX =
  "A7:8B:62:A5:16:5B:44:94:B2:FE:AD:9E:76:A2:80:D2:2D:93:7F:EE:62:51:AE:CE:59:94:46:B2:EA:31:9B:04";
const EDGE =
  "01:E1:99:97:10:A8:2C:27:49:B4:D5:0C:44:5D:C8:5D:67:0B:61:36:08:9D:0A:76:6A:73:82:7C:82:A1:EA:C9";
const BRAVE =
  "9C:2D:B7:05:13:51:5F:DB:FB:BC:58:5B:3E:DF:3D:71:23:D4:DC:67:C9:4F:FD:30:63:61:C1:D7:9B:BF:18:AC";
const SAMSUNG_INTERNET =
  "34:DF:0E:7A:9F:1C:F1:89:2E:45:C0:56:B4:97:3C:D8:1C:CF:14:8A:40:50:D1:1A:EA:4A:C5:A6:5F:90:0A:42";

/**
 * SHA-256 fingerprints of release certificates by package name. Source: Google's list of privileged apps for
 * credential providers, as mirrored in bitwarden/android at 1b6a90e (fido2_privileged_google.json).
 * Its C8:A2:E9:… for Samsung Internet is omitted: that is Android's platform test key, which anyone can sign with.
 */
const BROWSER_FINGERPRINTS = new Map([
  [
    "com.android.chrome",
    ["F0:FD:6C:5B:41:0F:25:CB:25:C3:B5:33:46:C8:97:2F:AE:30:F8:EE:74:11:DF:91:04:80:AD:6B:2D:60:DB:83"],
  ],
  [
    "com.chrome.beta",
    [
      "DA:63:3D:34:B6:9E:63:AE:21:03:B4:9D:53:CE:05:2F:C5:F7:F3:C5:3A:AB:94:FD:C2:A2:08:BD:FD:14:24:9C",
      CHROME_PRERELEASE,
    ],
  ],
  [
    "com.chrome.dev",
    [
      "90:44:EE:5F:EE:4B:BC:5E:21:DD:44:66:54:31:C4:EB:1F:1F:71:A3:27:16:A0:BC:92:7B:CB:B3:92:33:CA:BF",
      CHROME_PRERELEASE,
    ],
  ],
  [
    "com.chrome.canary",
    ["20:19:DF:A1:FB:23:EF:BF:70:C5:BC:D1:44:3C:5B:EA:B0:4F:3F:2F:F4:36:6E:9A:C1:E3:45:76:39:A2:4C:FC"],
  ],
  ["org.mozilla.firefox", [FIREFOX]],
  ["org.mozilla.firefox_beta", [FIREFOX]],
  [
    "org.mozilla.focus",
    ["62:03:A4:73:BE:36:D6:4E:E3:7F:87:FA:50:0E:DB:C7:9E:AB:93:06:10:AB:9B:9F:A4:CA:7D:5C:1F:1B:4F:FC"],
  ],
  ["com.microsoft.emmx", [EDGE]],
  ["com.microsoft.emmx.beta", [EDGE]],
  ["com.brave.browser", [BRAVE]],
  ["com.brave.browser_beta", [BRAVE]],
  ["com.sec.android.app.sbrowser", [SAMSUNG_INTERNET]],
  ["com.sec.android.app.sbrowser.beta", [SAMSUNG_INTERNET]],
  [
    "com.duckduckgo.mobile.android",
    ["BB:7B:B3:1C:57:3C:46:A1:DA:7F:C5:C5:28:A6:AC:F4:32:10:84:56:FE:EC:50:81:0C:7F:33:69:4E:B3:D2:D4"],
  ],
  [
    "com.vivaldi.browser",
    ["E8:A7:85:44:65:5B:A8:C0:98:17:F7:32:76:8F:56:89:B1:66:2E:C4:B2:BC:5A:0B:C0:EC:13:8D:33:CA:3D:1E"],
  ],
  [
    "app.vanadium.browser",
    ["C6:AD:B8:B8:3C:6D:4C:17:D2:92:AF:DE:56:FD:48:8A:51:D3:16:FF:8F:2C:11:C5:41:02:23:BF:F8:A7:DB:B3"],
  ],
  [
    "com.yandex.browser",
    ["AC:A4:05:DE:D8:B2:5C:B2:E8:C6:DA:69:42:5D:2B:43:07:D0:87:C1:27:6F:C0:6A:D5:94:27:31:CC:C5:1D:BA"],
  ],
  [
    "com.naver.whale",
    ["0B:8B:85:23:BB:4A:EF:FA:34:6E:4B:DD:4F:BF:7D:19:34:50:56:9A:A1:4A:AA:D4:AD:FD:94:A3:F7:B2:27:BB"],
  ],
]);

export function isVerifiedBrowser({ packageName, certificates }: AutofillCaller): boolean {
  const fingerprints = BROWSER_FINGERPRINTS.get(packageName) ?? [];
  return certificates.some((certificate) => fingerprints.includes(certificate.sha256));
}
