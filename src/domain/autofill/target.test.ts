import { createChromeCaller, SHOP_APP_CALLER } from "../../../dev/sampleAutofillCallers";
import { resolveTarget } from "./target";

const chromeCaller = createChromeCaller("https://www.example.com");

test("a verified browser's page is a site", () => {
  expect(resolveTarget(chromeCaller)).toEqual({
    kind: "site",
    name: "example.com",
    url: "https://www.example.com/",
    isHttps: true,
  });
});

test("an app is identified by its newest certificate", () => {
  const certificates = [{ sha256: "4E:45:57", sha512: "TkVX" }, ...SHOP_APP_CALLER.certificates];

  expect(resolveTarget({ ...SHOP_APP_CALLER, certificates }).url).toBe("android://TkVX@com.example.shop/");
});

test.each([
  [
    "a browser's package under another certificate",
    { ...chromeCaller, certificates: SHOP_APP_CALLER.certificates },
  ],
  ["a browser's certificate on another package", { ...chromeCaller, packageName: "com.example.shop" }],
  ["a browser's own dialog", createChromeCaller(null)],
  ["a browser's page without a host", createChromeCaller("about:blank")],
  ["an app's web view", { ...SHOP_APP_CALLER, webOrigin: "https://example.com" }],
  ["an app whose certificate is hidden", { ...SHOP_APP_CALLER, certificates: [] }],
])("%s is unverified", (_description, caller) => {
  expect(resolveTarget(caller)).toMatchObject({ kind: "unverified", url: null });
});
