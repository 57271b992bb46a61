import type { AutofillCaller } from "@/domain/autofill/request";

const CHROME_FINGERPRINT =
  "F0:FD:6C:5B:41:0F:25:CB:25:C3:B5:33:46:C8:97:2F:AE:30:F8:EE:74:11:DF:91:04:80:AD:6B:2D:60:DB:83";

export const SHOP_APP_CALLER: AutofillCaller = {
  packageName: "com.example.shop",
  appName: "Example Shop",
  certificates: [{ sha256: "41:42:43:44", sha512: "QUJDRA==" }],
  webOrigin: null,
};

export function createChromeCaller(webOrigin: string | null): AutofillCaller {
  return {
    packageName: "com.android.chrome",
    appName: "Chrome",
    certificates: [{ sha256: CHROME_FINGERPRINT, sha512: "Q2hyb21l" }],
    webOrigin,
  };
}
